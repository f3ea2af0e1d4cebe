/** Every error code of the API, with its HTTP status. The app maps each code to the users' words. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_a_member: 403,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  invalid_value: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  invalid_credentials: 401,
  reauthentication_failed: 403,
  email_taken: 409,
  last_credential: 409,
  invalid_code: 422,
  invalid_passkey: 422,

  // Company and members
  already_member: 409,
  currency_locked: 409,
  invite_already_pending: 409,
  invite_not_pending: 409,
  last_admin: 409,
  invite_email_mismatch: 422,
  invite_expired: 422,
  member_not_active: 422,

  // Stock
  barcode_taken: 409,
  item_archived: 409,
  not_enough_stock: 409,
  sku_taken: 409,
  stock_count_conflict: 409,
  quantity_limit_exceeded: 422,

  // Tasks
  invalid_status_transition: 409,

  // Finance
  account_archived: 409,
  account_has_entries: 409,
  currency_changed: 409,
  opening_balance_exists: 409,
  balance_limit_exceeded: 422,

  // Forms
  template_has_no_draft: 409,
  template_not_published: 409,
  template_version_conflict: 409,
  template_has_no_fields: 422,

  // Leave
  leave_already_decided: 409,
  leave_not_cancellable: 409,
  leave_overlap: 409,
  no_working_days: 422,
  not_enough_leave: 422,

  // Files
  file_not_found: 404,
  file_too_large: 413,
  unsupported_file_type: 415,

  // Imports and exports
  export_too_large: 422,
  import_too_large: 413,
  import_has_errors: 422,
  import_unreadable: 422,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
