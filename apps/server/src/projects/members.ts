import { ApiError, type Membership } from '@progress/api';
import { foldText, may, type Audience, type MemberRole } from '@progress/domain';
import type { Database, MembershipRow, UserRow } from '../database/tables';
import type { Call, ProjectScope } from '../http/handler';
import { sortedBy } from './ordering';
import type { ProjectWrite } from './projectLock';
import { withinReach } from './propertyReach';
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
  return sortedBy(rows, (row) => foldText(row.displayName)).map(toMembership);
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

export async function listCapturers(db: Database, { projectId, access }: ProjectScope, callerId: string) {
  const people = await db
    .selectFrom('user')
    .select(['user.id', 'user.displayName'])
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('session')
          .select('session.id')
          .where('session.projectId', '=', projectId)
          .whereRef('session.userId', '=', 'user.id')
          .where(withinReach('session.propertyId', access))
          .$if(!may(access, 'seeAllSessions'), (sessions) =>
            sessions.where((eb) =>
              eb.or([
                eb('session.status', '=', 'approved'),
                may(access, 'capture') ? eb('session.userId', '=', callerId) : eb.lit(false),
              ]),
            ),
          ),
      ),
    )
    .execute();
  return sortedBy(people, (person) => foldText(person.displayName));
}
