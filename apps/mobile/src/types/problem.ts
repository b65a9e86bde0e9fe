import type { ErrorCode, ErrorDetails } from '@progress/api';

/** What can go wrong besides the server's own refusals. */
type PhoneProblemCode =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  | 'unexpected_reply'
  | 'interrupted'
  | 'photo_lost'
  | 'photo_damaged'
  | 'nothing_to_send'
  | 'not_ready'
  | 'earlier_version_reviewed'
  | 'lost_by_server'
  | 'phone_storage';

/** A failure in a form that can be stored, and translated when it is shown. */
export interface Problem {
  code: ErrorCode | PhoneProblemCode;
  details?: ErrorDetails;
}
