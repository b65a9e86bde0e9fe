export const UNSENT_STATUSES = ['draft', 'ready', 'sending'] as const;
export const STORED_STATUSES = ['sent', 'approved', 'rejected'] as const;
export const SESSION_STATUSES = [...UNSENT_STATUSES, ...STORED_STATUSES] as const;
export type StoredStatus = (typeof STORED_STATUSES)[number];
export type SessionStatus = (typeof SESSION_STATUSES)[number];

const NEXT_STATUSES: Record<SessionStatus, readonly SessionStatus[]> = {
  draft: ['ready'],
  ready: ['sending', 'draft'],
  // The reply to a retry can find the session already reviewed.
  sending: ['ready', 'sent', 'approved', 'rejected'],
  sent: ['approved', 'rejected'],
  approved: ['rejected'],
  rejected: [],
};

export const canBecome = (from: SessionStatus, to: SessionStatus): boolean =>
  NEXT_STATUSES[from].includes(to);

/** Work that exists only on the phone. */
export const isUnsent = (status: SessionStatus): boolean =>
  UNSENT_STATUSES.some((unsent) => unsent === status);

export const REVIEW_FLAGS = [
  'overlap',
  'gallery_photo',
  'reused_photo',
  'wrong_clock',
  'earlier_fence',
  'no_photos',
  'budget_changed',
] as const;
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];

export const PHOTO_SOURCES = ['camera', 'gallery'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

/** A send that was held up on its way, and has arrived after a later one. A sender that keeps no count always overwrites. */
export const isOvertakenSend = (attempt: number | undefined, storedAttempt = 0): boolean =>
  attempt !== undefined && attempt < storedAttempt;
