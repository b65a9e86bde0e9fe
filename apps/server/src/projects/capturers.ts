import type { User } from '@progress/api';
import { may } from '@progress/domain';
import type { Database } from '../database/tables';
import type { ProjectScope } from '../http/handler';
import { byDisplayName } from './ordering';
import { scopesOf } from './projectScope';
import { withinReach } from './propertyReach';

/** Who has sent a session that the caller can see. */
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
  return byDisplayName(people);
}

export async function listReviewedCapturers(db: Database, user: User) {
  let senders = db.selectFrom('session').select('userId');
  // An admin reviews every project, and a filter that listed them all could pass a query's limits.
  if (!user.isAdmin) {
    const reviewed = (await scopesOf(db, user)).filter(({ access }) => may(access, 'seeAllSessions'));
    senders = senders.where((eb) =>
      eb.or(
        reviewed.map(({ projectId, access }) =>
          eb.and([eb('session.projectId', '=', projectId), withinReach('session.propertyId', access)]),
        ),
      ),
    );
  }
  return byDisplayName(
    await db.selectFrom('user').select(['id', 'displayName']).where('id', 'in', senders).execute(),
  );
}
