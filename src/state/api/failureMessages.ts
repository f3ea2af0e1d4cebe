import { formatCount } from '../../utils/text';
import type { Failure, FailureCode } from './failure';

const MESSAGES: Record<FailureCode, string | ((failure: Failure) => string)> = {
  network_error: 'Can’t reach the server. Check your connection.',
  timeout: 'The server is taking too long to answer.',
  invalid_response: 'Can’t reach the server. This network may need a sign-in.',
  storage_error: 'This phone’s storage is full or unavailable.',
  unexpected_error: 'Something went wrong.',
  write_not_rejected: 'This change was already retried or discarded.',

  malformed_request: 'Something went wrong. Check for an app update.',
  unauthenticated: 'Sign in again to continue.',
  forbidden: 'Not allowed',
  not_a_member: 'Not allowed',
  not_found: 'This no longer exists.',
  id_conflict: 'This was already saved with other values. Go back to check it.',
  payload_too_large: 'This is too large for the server.',
  invalid_value: 'Check this value',
  rate_limited: ({ retryAfterSeconds = 60 }) =>
    `Too many attempts. Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`,
  internal_error: 'The server had a problem.',
  service_unavailable: 'The server is unavailable right now.',

  invalid_credentials: 'Wrong e-mail or password',
  reauthentication_failed: 'That didn’t match your account',
  email_taken: 'This e-mail already has an account',
  last_credential: 'Add a password or another passkey first.',
  invalid_code: 'This code is wrong or no longer valid',
  invalid_passkey: 'This passkey wasn’t accepted.',

  already_member: 'Already a member',
  currency_locked: 'The currency can’t change once there are entries',
  invite_already_pending: 'Already invited',
  invite_not_pending: 'This invitation is no longer open.',
  last_admin: 'The company needs an admin. Transfer admin first.',
  invite_email_mismatch: 'This code was sent to another e-mail address',
  invite_expired: 'This invitation has expired. Ask for a new one.',
  member_not_active: 'This person is no longer a member',

  barcode_taken: 'Another item has this barcode',
  item_archived: 'This item is archived.',
  not_enough_stock: 'Not enough stock',
  sku_taken: 'Another item has this SKU',
  stock_count_conflict: 'The stock changed while you were counting',
  quantity_limit_exceeded: 'That is more than one item can hold',

  invalid_status_transition: 'Someone else changed this task’s status.',

  account_archived: 'This account is archived. Restore it first.',
  account_has_entries: 'An account with entries can only be archived.',
  currency_changed: 'The company’s currency has changed. Check the amount and save again.',
  opening_balance_exists: 'This account already has an opening balance.',
  balance_limit_exceeded: 'That takes the balance past what an account can hold',

  template_has_no_draft: 'This draft was already published or discarded.',
  template_not_published: 'This form isn’t published.',
  template_version_conflict: 'Someone else changed this form. Open it again.',
  template_has_no_fields: 'Add at least one field first.',

  leave_already_decided: 'This request was already decided or cancelled.',
  leave_not_cancellable: 'Only pending or future leave can be cancelled.',
  leave_overlap: 'These dates overlap other leave',
  no_working_days: 'These dates hold no working day',
  not_enough_leave: ({ remainingDays = 0 }) => `${formatCount(remainingDays, 'day')} remaining`,

  file_not_found: 'The file is no longer available.',
  file_too_large: 'Files can be at most 25 MB.',
  unsupported_file_type: 'Only PDF, JPEG, PNG and HEIC files are accepted.',

  export_too_large: 'That is too much for one file.',
  import_too_large: 'A file can have at most 20,000 rows and 10 MB.',
  import_has_errors: 'Some rows need fixing first.',
  import_unreadable: 'This isn’t a readable CSV or XLSX file with a header row.',
};

/** Returns the reason for `failure` in the users' words. */
export function describeFailure(failure: Failure): string {
  // A newer server may send a code that this build does not know.
  const message = MESSAGES[failure.code] ?? MESSAGES.unexpected_error;
  return typeof message === 'string' ? message : message(failure);
}
