/** Every error that the server gives: a stable code, its status and an English message. Clients translate the code. */
export const ERRORS = {
  invalid_request: [400, 'The request is not valid.'],
  invalid_credentials: [401, 'Wrong e-mail or password.'],
  unauthenticated: [401, 'The token is missing or has expired.'],
  refresh_refused: [401, 'Sign in again.'],
  forbidden: [403, 'Your role does not allow this.'],
  cross_site_request: [403, 'The request came from another site.'],
  own_session: [403, 'You cannot review your own session.'],
  not_found: [404, 'It does not exist, or you have no access to it.'],
  link_invalid: [410, 'The link has expired or has been used.'],
  wrong_password: [422, 'The current password is wrong.'],
  email_taken: [409, 'Another account has that e-mail.'],
  last_admin: [409, 'The last admin cannot be removed.'],
  project_archived: [409, 'The project is archived.'],
  currency_fixed: [409, 'The currency cannot change once the project has a budget.'],
  time_zone_fixed: [409, 'The time zone cannot change once progress is approved.'],
  duplicate_code: [409, 'That code or name is already in use in this project.'],
  property_in_use: [409, 'The property has sessions or approved progress.'],
  model_in_use: [409, 'The house model is applied to some lots.'],
  item_from_model: [409, 'The item comes from a house model; change it there.'],
  item_has_progress: [409, 'The item has approved progress, so it stays, with its mode, unit and property.'],
  quantity_below_approved: [409, 'The quantity is below what is already approved.'],
  budget_changed: [409, 'The budget has changed since the preview.'],
  negative_line: [422, 'A budget line cannot be negative.'],
  budget_too_large: [422, 'The amount is past the limit.'],
  session_reviewed: [409, 'The session has already been reviewed.'],
  later_send_stored: [409, 'A later send of the session is already stored.'],
  session_not_approved: [409, 'Only an approved session can be reversed.'],
  session_flagged: [409, 'The session has flags, so it needs a review of its own.'],
  stale_revision: [409, 'The session was sent again after you opened it.'],
  exceeds_quantity: [409, 'Approving would pass the quantity of an item.'],
  entries_outdated: [409, 'Some entries no longer fit the budget.'],
  photos_missing: [409, 'Some photos have not been uploaded.'],
  id_in_use: [409, 'An id belongs to another session.'],
  invalid_value: [422, 'A value does not fit its item.'],
  position_refused: [422, 'A position did not pass the location check.'],
  invalid_photo: [422, 'The file is not a whole JPEG.'],
  too_many_uploads: [429, 'Too many photos are waiting for their session.'],
  file_unreadable: [422, 'The file could not be read.'],
  file_too_complex: [413, 'The file is past the limits of rows, memory or time.'],
  report_too_large: [
    413,
    'Too many lines for one file. Choose a property, or only the lines that moved in a shorter period.',
  ],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'The content type is not supported.'],
  too_many_requests: [429, 'Too many requests. Try again shortly.'],
  internal: [500, 'The server failed.'],
  database_unavailable: [503, 'The database cannot be reached.'],
  disk_full: [507, "The server's disk is full."],
} as const satisfies Record<string, readonly [number, string]>;
export type ErrorCode = keyof typeof ERRORS;

/** What an error names. Each code fills the fields that apply to it. */
export interface ErrorDetails {
  fields?: { path: string; message: string }[];
  items?: { itemId?: string; description: string; limit?: number }[];
  entries?: { entryId: string; description?: string; reason: string; limit?: number }[];
  positions?: { of: 'start' | 'entry' | 'photo'; id: string; reason: string; distanceM: number }[];
  photoIds?: string[];
  codes?: string[];
  reason?: string;
  limit?: number;
}

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

const NAMED_IN_MESSAGE = 5;

function defaultMessage(code: ErrorCode, details: ErrorDetails | undefined): string {
  const names = details?.items?.slice(0, NAMED_IN_MESSAGE).map((item) => item.description);
  return names?.length ? `${ERRORS[code][1]} Items: ${names.join('; ')}` : ERRORS[code][1];
}

/** An answer of our own server, thrown alike by the server, the fake and the clients. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails,
    message: string = defaultMessage(code, details),
  ) {
    super(message);
    this.status = ERRORS[code][0];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...(this.details && { details: this.details }) };
  }
}

export function isErrorBody(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    Object.hasOwn(ERRORS, String(value.code))
  );
}
