const MAX_VALUE_LENGTH = 80;

export const REASON_MESSAGES = {
  // The whole file
  not_utf8: 'the file is not UTF-8 text; save it as "CSV UTF-8"',
  empty_file: 'the file has no records',
  too_many_rows: 'the row count exceeds this limit; split the file',
  malformed_quotes: 'a quoted field is not closed, or contains an unescaped quote',
  missing_column: 'the header row lacks this required column',
  duplicate_column: 'the header row has two columns for the same field',
  wrong_entity_type: 'the header row belongs to this other entityType',
  tillside_export: 'the file is a Tillside report export; importing it would duplicate records',
  ambiguous_date: 'day and month are ambiguous; set dateOrder (--date-order)',
  ambiguous_number: 'the separator is ambiguous; set decimalSeparator (--decimal-separator)',

  // One record
  column_count: 'the column count differs from that of the header row',
  summary_row: 'the row holds column totals, not a record',
  required: 'a value is required',
  invalid_amount: 'not a decimal number',
  too_many_decimals: "more decimal places than the store's currency has",
  invalid_integer: 'not an integer',
  out_of_range: 'the number is outside the permitted range',
  invalid_date: 'not a date in the years 1970 to 2999; use YYYY-MM-DD',
  future_date: 'the date is more than 24 hours in the future',
  invalid_email: 'not an e-mail address',
  invalid_boolean: 'not a boolean; use yes or no',
  unknown_status: 'not a supported status',
  too_long: 'the text exceeds its maximum length',
  invalid_value: 'the value cannot be stored, for example because it contains NUL',
  rounded_id: 'a spreadsheet has rounded the identifier to exponent notation',
  currency_mismatch: "not the store's currency",
  duplicate: 'an earlier row has the same record',
  duplicate_payment: 'an earlier row has the same payment; give each its own Payment ID',
  similar_payment:
    'the payer has a similar payment; remove the row, or add its order and Payment ID',
  conflicting_value: 'an earlier row of the same order has another value',
  line_total: "the column holds line totals instead of the order's total",
  too_many_lines: 'the line count of the order exceeds this limit',
  number_taken: 'another order has this number; add an Order ID column',
  refund_exceeds_paid: 'the refunded amount exceeds the paid amount',
  missing_contact: 'an e-mail address or a phone number is required',
  missing_payer: 'an order number, order ID, e-mail address or customer ID is required',
  unknown_order: 'no order matches',
  ambiguous_order: 'more than one order matches; use Order ID',
  unknown_location: 'no active location has this name',
  payment_changed: 'this Payment ID was imported with another amount or order',
} as const;

export type RejectionReason = keyof typeof REASON_MESSAGES;

export interface CellLocation {
  row?: number;
  column?: string;
  value?: string;
}

export interface Rejection {
  reason: RejectionReason;
  row: number | null;
  column: string | null;
  value: string | null;
  message: string;
}

/** Rejects one record while that record is read, and the whole file at any other time. */
export class RejectionError extends Error {
  readonly rejection: Rejection;

  constructor(reason: RejectionReason, { row, column, value }: CellLocation = {}) {
    const location = {
      row: row ?? null,
      column: column ? truncateValue(column) : null,
      value: value ? truncateValue(value) : null,
    };
    const prefix = Object.entries(location)
      .filter(([, part]) => part !== null)
      .map(([name, part]) => `${name}=${JSON.stringify(part)}`)
      .join(' ');
    super(prefix ? `${prefix}: ${REASON_MESSAGES[reason]}` : REASON_MESSAGES[reason]);
    this.rejection = { reason, ...location, message: this.message };
  }
}

export function truncateValue(text: string): string {
  return text.length > MAX_VALUE_LENGTH
    ? `${text.slice(0, MAX_VALUE_LENGTH).toWellFormed()}…`
    : text;
}
