import type { MessageError } from '@/api/types';

import { RejectionError, RuleError, TransientError } from './errors';
import { formatRemainingTime } from './format';
import { SECOND_MS } from './time';

const MESSAGES_BY_CODE: Record<string, string> & Record<MessageError, string> = {
  account_inactive: 'This account is inactive. Ask your manager to turn it back on.',
  channel_not_configured: 'Your company hasn’t set up this kind of message.',
  connection_lost: 'The connection dropped.',
  customer_email_missing: 'This customer has no email address.',
  customer_phone_missing: 'This customer has no phone number.',
  delivery_failed: 'It couldn’t be delivered after several tries.',
  email_rate_limited: 'This order was emailed too many times in the last hour.',
  expired: 'It couldn’t be sent within 15 minutes, so it was cancelled.',
  gateway_rejected: 'Your company’s message service refused it.',
  invalid_credentials: 'That email, username or password isn’t right.',
  invalid_image: 'The picture is damaged. Take it again.',
  media_file_missing: 'The picture is no longer on this phone. Take it again.',
  media_not_found: 'The picture didn’t arrive. Retry to send it again.',
  order_already_final: 'This order was already finished.',
  order_finished: 'The order was finished first, so it was cancelled.',
  order_not_assigned: 'This order is no longer on your route.',
  order_not_found: 'Dispatch has no record of this order for you.',
  order_reassigned: 'The order left your route first, so it was cancelled.',
  order_reopened: 'Dispatch reopened this order in the meantime.',
  recipient_rejected: 'The customer’s email address or phone number wasn’t accepted.',
  request_too_large: 'It’s too large to send.',
  server_error: 'Your company’s server is having trouble.',
  session_expired: 'Your sign-in had expired.',
  sms_rate_limited: 'This customer was already texted in the last 15 minutes.',
  storage_failed: 'Your phone couldn’t save this. Check its free space and try again.',
  timeout: 'The connection was too slow.',
  too_many_photos: 'This order already has 10 photos.',
  unexpected_response: 'This network is blocking Curbline. It may need a Wi-Fi sign-in.',
};

/** Returns the driver's words for an op's `lastError` or a message's `error`. */
export function getErrorCodeMessage(code: string): string {
  return MESSAGES_BY_CODE[code] ?? 'Your company’s server refused it.';
}

/** Returns the driver's words for an error that an action threw. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RuleError) return error.message;
  if (error instanceof RejectionError && error.code === 'sign_in_rate_limited') {
    const remainingTime = formatRemainingTime((error.secondsRemaining ?? 0) * SECOND_MS);
    return `Too many sign-in attempts. Try again in ${remainingTime}.`;
  }
  if (error instanceof RejectionError || error instanceof TransientError) {
    return getErrorCodeMessage(error.code);
  }
  return 'That didn’t work. Check your phone’s free space and try again.';
}
