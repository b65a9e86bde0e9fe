import type { SessionStatus } from '@progress/domain';

export interface StepPhoto {
  id: string;
  sessionId: string;
  localPath: string | null;
  takenAt: string;
}

/** What one session recorded of an item. A step known only from its approved photos lacks the optional parts. */
export interface ItemStep {
  sessionId: string;
  status: SessionStatus;
  /** When the server took or decided it; null while it is only on this phone. */
  serverAt: string | null;
  capturedAt: string;
  progressAfter: number;
  note: string;
  photos: StepPhoto[];
  isOwn?: boolean;
  value?: number;
  approvedValue?: number | null;
  executedAmount?: number;
  superseded?: boolean;
  userName?: string;
  reviewerName?: string | null;
  reviewNote?: string | null;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
}
