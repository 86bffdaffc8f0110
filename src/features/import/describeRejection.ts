import type { ImportRejection, ImportRejectionReason } from '@/api/generated';
import { formatNumber } from '@/utils';

interface MessageParts {
  column: string;
  value: string;
  currency: string;
}

const MESSAGES: Record<ImportRejectionReason, string | ((parts: MessageParts) => string)> = {
  not_utf8: 'It isn\'t a CSV file with UTF-8 text. In your spreadsheet, save it as "CSV UTF-8".',
  empty_file: 'It has no rows to import.',
  too_many_rows: ({ value }) =>
    `It has more than ${formatNumber(Number(value))} rows. Split it into smaller files.`,
  malformed_quotes: "A quotation mark isn't closed. Save the file again from your spreadsheet.",
  missing_column: ({ column }) =>
    `It has no "${column}" column. Add one, or start from the template.`,
  duplicate_column: ({ column, value }) =>
    `The columns "${value}" and "${column}" mean the same. Remove one of them.`,
  wrong_entity_type: ({ value }) => `It looks like a file of ${value}.`,
  tillside_export:
    "It's a report that Tillside exported. Importing it would count the same records twice.",
  ambiguous_date: ({ value }) => `"${value}" can be two different dates.`,
  ambiguous_number: ({ value }) => `"${value}" can be two different numbers.`,
  column_count:
    'This row has more or fewer columns than the header. Put text with a comma in quotation marks.',
  summary_row: 'This row adds up the others. Remove it.',
  required: 'Fill in this cell.',
  invalid_amount: ({ value }) => `"${value}" isn't an amount.`,
  too_many_decimals: ({ value, currency }) => `"${value}" has too many decimals for ${currency}.`,
  invalid_integer: ({ value }) => `"${value}" isn't a whole number.`,
  out_of_range: ({ value }) => `${value ? `"${value}"` : 'The total'} is too small or too large.`,
  invalid_date: ({ value }) => `"${value}" isn't a date. Write it like 2025-01-31.`,
  future_date: ({ value }) => `"${value}" is in the future.`,
  invalid_email: ({ value }) => `"${value}" isn't an e-mail address.`,
  invalid_boolean: ({ value }) => `Write Yes or No instead of "${value}".`,
  unknown_status: ({ value }) =>
    `The status "${value}" can't be imported. Change it or remove the row.`,
  too_long: 'This text is too long. Shorten it.',
  invalid_value: "This cell has a hidden character that can't be saved. Type it again.",
  rounded_id: ({ value }) =>
    `A spreadsheet shortened this to "${value}". Use the original export, or format the column as text.`,
  currency_mismatch: ({ value, currency }) =>
    `"${value}" doesn't match your store's currency, ${currency}.`,
  duplicate: ({ value }) =>
    value ? `"${value}" is also in an earlier row.` : 'This repeats an earlier row.',
  duplicate_payment:
    'This repeats an earlier row. If they are two payments, give each its own Payment ID.',
  similar_payment:
    'This customer already has a payment of this amount around that date. Remove the row or, if it is another payment, add its order number and a Payment ID.',
  conflicting_value: ({ value }) => `"${value}" differs from an earlier row of the same order.`,
  line_total: "Put the whole order's total here, not each line's, or remove the column.",
  too_many_lines: ({ value }) => `This order has more than ${value} lines.`,
  number_taken: ({ value }) =>
    `You already have an order ${value}. If this is another order, give it an Order ID.`,
  refund_exceeds_paid: 'The refund is more than what was paid.',
  missing_contact: 'Add an e-mail address or a phone number.',
  missing_payer: "Add the order number or the customer's e-mail address.",
  unknown_order: ({ value }) => `There's no order "${value}". Import your orders first.`,
  ambiguous_order: ({ value }) => `Several orders have the number "${value}". Add the Order ID.`,
  unknown_location: ({ value }) =>
    `There's no active location "${value}". Add it under Locations first.`,
  payment_changed: 'This Payment ID was imported before with another amount or order.',
};

export function describeRejection(
  { reason, column, value }: ImportRejection,
  currency: string,
): string {
  const message = MESSAGES[reason];
  return typeof message === 'string'
    ? message
    : message({ column: column ?? '', value: value ?? '', currency });
}
