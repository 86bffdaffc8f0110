import type { z } from 'zod';
import type { ApiError } from '../../http/api-error.ts';
import type { CellReader } from './parsing/cell-reader.ts';
import type { RejectionError, RejectionReason } from './rejections.ts';

/** A column's key is the last segment of its field's path, except for these. */
const COLUMN_KEYS_BY_PATH: Partial<Record<string, string>> = {
  'customer.externalId': 'customerId',
  'customer.name': 'customerName',
};

/** Keyed by the error's code and field. */
const UPSERT_REASONS: Partial<Record<string, RejectionReason>> = {
  'id_conflict:amount': 'payment_changed',
  'id_conflict:orderExternalId': 'payment_changed',
  'id_conflict:number': 'number_taken',
  'invalid_input:amount': 'similar_payment',
  'invalid_input:createdAt': 'future_date',
  'invalid_input:paidAt': 'future_date',
  'invalid_input:receivedAt': 'future_date',
  'invalid_input:customer': 'missing_payer',
  'invalid_input:email': 'missing_contact',
  'invalid_input:lines': 'out_of_range',
  'invalid_input:orderNumber': 'ambiguous_order',
  'invalid_input:refundedAmount': 'refund_exceeds_paid',
  'not_found:locationName': 'unknown_location',
  'not_found:orderExternalId': 'unknown_order',
  'not_found:orderNumber': 'unknown_order',
};

export function convertUpsertError(cells: CellReader, { code, data }: ApiError): RejectionError {
  const [field = ''] = Object.keys(data.fieldErrors ?? {});
  return cells.createError(UPSERT_REASONS[`${code}:${field}`] ?? 'invalid_value', field);
}

export function convertSchemaError(
  cells: CellReader,
  { issues: [issue] }: z.ZodError,
): RejectionError {
  if (!issue) return cells.createError('invalid_value');
  const lineIndex = issue.path.find((segment) => typeof segment === 'number');
  const lineCells = lineIndex === undefined ? undefined : cells.splitRows()[lineIndex];
  const key = COLUMN_KEYS_BY_PATH[issue.path.join('.')] ?? String(issue.path.at(-1));
  return (lineCells ?? cells).createError(
    key === 'email' ? 'invalid_email' : getIssueReason(issue),
    key,
  );
}

function getIssueReason(issue: z.core.$ZodIssue): RejectionReason {
  if (issue.code === 'invalid_type') return 'required';
  if (issue.code === 'too_big' && issue.origin === 'string') return 'too_long';
  return issue.code === 'too_big' || issue.code === 'too_small' ? 'out_of_range' : 'invalid_value';
}
