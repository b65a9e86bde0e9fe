import type { StoredStatus } from './sessionStates';

export const MEMBER_ROLES = ['capturer', 'viewer'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

/** Whom a member stands for. It changes what is shown first, never what is allowed. */
export const AUDIENCES = ['developer', 'contractor', 'architect', 'government', 'client'] as const;
export type Audience = (typeof AUDIENCES)[number];

/** One person's standing in one project. An admin with no membership is a viewer there. */
export interface Access {
  role: MemberRole;
  canReview: boolean;
  isAdmin: boolean;
  /** Null for the whole project. A list excludes General works too. */
  propertyIds: readonly string[] | null;
}

type Capacity = MemberRole | 'reviewer' | 'admin';

const ACCESS_TABLE = {
  seeApproved: ['viewer', 'capturer', 'reviewer', 'admin'],
  seePending: ['capturer', 'reviewer', 'admin'],
  capture: ['capturer'],
  seeAllSessions: ['reviewer', 'admin'],
  review: ['reviewer', 'admin'],
  manage: ['admin'],
} as const satisfies Record<string, readonly Capacity[]>;
export type ProjectAction = keyof typeof ACCESS_TABLE;

export function may(access: Omit<Access, 'propertyIds'>, action: ProjectAction): boolean {
  const holds: Record<Capacity, boolean> = {
    viewer: access.role === 'viewer',
    capturer: access.role === 'capturer',
    reviewer: access.canReview,
    admin: access.isAdmin,
  };
  return ACCESS_TABLE[action].some((capacity) => holds[capacity]);
}

export function reachesProperty(access: Pick<Access, 'propertyIds'>, propertyId: string | null): boolean {
  return access.propertyIds === null || (propertyId !== null && access.propertyIds.includes(propertyId));
}

interface SessionFacts {
  userId: string;
  propertyId: string | null;
  status: StoredStatus;
}

/** "approvedOnly" leaves out positions, review notes and values that were not approved. */
export type SessionSight = 'full' | 'approvedOnly' | 'none';

export function sessionSight(access: Access, userId: string, session: SessionFacts): SessionSight {
  if (!reachesProperty(access, session.propertyId)) return 'none';
  if (may(access, 'seeAllSessions') || (session.userId === userId && may(access, 'capture'))) return 'full';
  return session.status === 'approved' ? 'approvedOnly' : 'none';
}

export function mayReviewSession(
  access: Access,
  userId: string,
  session: Omit<SessionFacts, 'status'>,
  project: { allowSelfReview: boolean },
): boolean {
  if (!may(access, 'review') || !reachesProperty(access, session.propertyId)) return false;
  return session.userId !== userId || project.allowSelfReview;
}
