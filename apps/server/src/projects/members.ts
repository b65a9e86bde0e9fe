import { ApiError, type Membership } from '@progress/api';
import { type Audience, type MemberRole } from '@progress/domain';
import type { Database, MembershipRow, UserRow } from '../database/tables';
import type { Call } from '../http/handler';
import { byDisplayName } from './ordering';
import type { ProjectWrite } from './projectLock';
import { requireProperties } from './propertyRows';

const toMembership = (row: MembershipRow & Pick<UserRow, 'email' | 'displayName'>): Membership => ({
  ...row,
  canReview: row.canReview === 1,
  propertyIds: row.propertyIds === null ? null : (JSON.parse(row.propertyIds) as string[]),
});

function usualAudience(role: MemberRole, canReview: boolean): Audience {
  if (role === 'capturer') return 'contractor';
  return canReview ? 'developer' : 'client';
}

export async function listMembers(db: Database, projectId: string): Promise<Membership[]> {
  const rows = await db
    .selectFrom('membership')
    .innerJoin('user', 'user.id', 'membership.userId')
    .selectAll('membership')
    .select(['user.email', 'user.displayName'])
    .where('membership.projectId', '=', projectId)
    .execute();
  return byDisplayName(rows).map(toMembership);
}

export async function setMember(
  { trx, project }: ProjectWrite,
  userId: string,
  { role, canReview = false, audience, propertyIds = null }: Call<'setMember'>['body'],
): Promise<Membership> {
  const person = await trx
    .selectFrom('user')
    .select(['email', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  await requireProperties(trx, project.id, propertyIds ?? []);
  const standing = {
    role,
    canReview: Number(canReview),
    audience: audience ?? usualAudience(role, canReview),
    propertyIds: propertyIds && JSON.stringify([...new Set(propertyIds)]),
  };
  const row = { projectId: project.id, userId, ...standing };
  await trx
    .insertInto('membership')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'projectId']).doUpdateSet(standing))
    .execute();
  return toMembership({ ...row, ...person });
}

export async function removeMember({ trx, project }: ProjectWrite, userId: string): Promise<void> {
  await trx
    .deleteFrom('membership')
    .where('projectId', '=', project.id)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

/** Takes a removed property out of every limit. A limit left empty reaches nothing. */
export async function dropFromLimits({ trx, project }: ProjectWrite, propertyId: string): Promise<void> {
  for (const { userId, propertyIds } of await listMembers(trx, project.id)) {
    if (!propertyIds?.includes(propertyId)) continue;
    await trx
      .updateTable('membership')
      .set({ propertyIds: JSON.stringify(propertyIds.filter((id) => id !== propertyId)) })
      .where('projectId', '=', project.id)
      .where('userId', '=', userId)
      .execute();
  }
}
