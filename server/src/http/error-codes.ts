/** Every error code of the API, with its HTTP status. */
export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_file: 400,
  incorrect_password: 400,
  currency_mismatch: 400,

  unauthenticated: 401,
  invalid_credentials: 401,

  forbidden: 403,
  access_removed: 403,
  integration_disabled: 403,

  not_found: 404,

  id_conflict: 409,
  stale_version: 409,
  invalid_transition: 409,
  total_mismatch: 409,
  order_not_editable: 409,
  quote_not_editable: 409,
  quote_expired: 409,
  product_inactive: 409,
  location_inactive: 409,
  location_in_use: 409,
  last_active_location: 409,
  customer_mismatch: 409,
  exceeds_unapplied: 409,
  exceeds_amount_due: 409,
  exceeds_applied: 409,
  payment_voided: 409,
  payment_refunded: 409,
  invoice_void: 409,
  email_taken: 409,
  last_owner: 409,
  integration_exists: 409,
  portal_disabled: 409,
  import_in_progress: 409,

  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
