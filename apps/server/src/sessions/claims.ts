import { ApiError } from '@progress/api';
import { prepared } from '../database/prepared';
import type { Database, SessionClaimRow } from '../database/tables';

const holderOf = prepared((db, claim: SessionClaimRow) =>
  db
    .insertInto('sessionClaim')
    .values(claim)
    // An update that changes nothing, so that the row comes back either way.
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: claim.id }))
    .returningAll(),
);

/** Reserves a session's uuid for one user and project. Someone else's uuid does not exist for the caller. */
export async function claimSession(db: Database, claim: SessionClaimRow): Promise<void> {
  const [holder] = await holderOf(db, claim);
  if (holder?.userId !== claim.userId) throw new ApiError('not_found');
  if (holder.projectId !== claim.projectId) throw new ApiError('id_in_use');
}
