import type { Fence, LatLng, PositionJudgement, Reading } from '@progress/domain';

/** A project's fence. */
export type Site = Fence & { id: string };

/** One instant, by the clock that the user can set and by the one that they cannot. */
export interface Moment {
  clockMs: number;
  uptimeMs: number;
}

export interface TimedReading extends Reading {
  timestampMs: number;
}

/** A position that passed the check, as it is stored with a session, an entry or a photo. */
export interface PassedFix extends LatLng {
  accuracyM: number;
  distanceM: number;
}

export type JudgedFix = Reading & PositionJudgement;

type PositionAccess = 'granted' | 'denied' | 'approximate' | 'off';

/** What stops the check whatever the position. */
export type Obstacle = Exclude<PositionAccess, 'granted'> | 'rooted';

type LockReason = Obstacle | 'outside' | 'mocked' | 'noFix';

export interface SiteStatus {
  /** False until the system has answered about permission. */
  started: boolean;
  obstacle: Obstacle | null;
  /** The newest fix that was fresh when it arrived. */
  fix: JudgedFix | null;
  /** Why values cannot be edited, or null. */
  lock: LockReason | null;
}

export interface PositionSource {
  /** Shows the system's question only with `mayAsk`. */
  access(mayAsk: boolean): Promise<PositionAccess>;
  /** Returns the function that ends the watch. */
  watch(onReading: (reading: TimedReading) => void, onFailure: () => void): () => void;
  /** May never settle. */
  readOnce(): Promise<TimedReading>;
}
