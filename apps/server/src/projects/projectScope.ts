import type { User } from '@progress/api';
import type { Database, MembershipRow, ProjectRow } from '../database/tables';
import type { ProjectScope } from '../http/handler';

export const SCOPE_COLUMNS = [
  'project.id as projectId',
  'project.version',
  'project.epoch',
  'project.archived',
  'project.allowSelfReview',
  'membership.role',
  'membership.canReview',
  'membership.audience',
  'membership.propertyIds',
] as const;

type Joined = Pick<ProjectRow, 'version' | 'epoch' | 'archived' | 'allowSelfReview'> &
  Omit<MembershipRow, 'userId'>;

/** Undefined where the project does not exist for this caller. */
export function toScope(
  row: { [Key in keyof Joined]: Joined[Key] | null },
  isAdmin: boolean,
): ProjectScope | undefined {
  if (row.projectId === null || (row.role === null && !isAdmin)) return undefined;
  return {
    projectId: row.projectId,
    version: row.version ?? 0,
    epoch: row.epoch ?? '',
    archived: row.archived === 1,
    allowSelfReview: row.allowSelfReview === 1,
    access: {
      role: row.role ?? 'viewer',
      canReview: row.canReview === 1,
      audience: row.audience ?? 'developer',
      isAdmin,
      // An admin sets these limits, so none binds them.
      propertyIds: row.propertyIds === null || isAdmin ? null : (JSON.parse(row.propertyIds) as string[]),
    },
  };
}

/** The caller's standing in every project that exists for them. */
export async function scopesOf(db: Database, user: User): Promise<ProjectScope[]> {
  const rows = await db
    .selectFrom('project')
    .leftJoin('membership', (join) =>
      join.onRef('membership.projectId', '=', 'project.id').on('membership.userId', '=', user.id),
    )
    .select(SCOPE_COLUMNS)
    .$if(!user.isAdmin, (query) => query.where('membership.userId', '=', user.id))
    .execute();
  return rows.flatMap((row) => toScope(row, user.isAdmin) ?? []);
}
