import { ApiError, type ErrorDetails, type SessionRecord } from '@progress/api';
import { judgePosition, type Fence, type PositionJudgement, type Reading } from '@progress/domain';
import type { ProjectWrite } from '../projects/projectLock';
import { fenceOf } from '../projects/projectView';

type Refusal = NonNullable<ErrorDetails['positions']>[number];
type Evidence = Pick<Refusal, 'of' | 'id'> & { reading: Reading };

function evidenceOf(sessionId: string, record: SessionRecord): [Evidence, ...Evidence[]] {
  const { startLat: lat, startLng: lng, startAccuracyM: accuracyM, startMocked: mocked } = record;
  return [
    { of: 'start', id: sessionId, reading: { lat, lng, accuracyM, mocked } },
    ...record.entries.flatMap((entry): Evidence[] => [
      { of: 'entry', id: entry.id, reading: entry },
      ...entry.photos.map((photo): Evidence => ({ of: 'photo', id: photo.id, reading: photo })),
    ]),
  ];
}

async function earlierFences({ trx, project }: ProjectWrite): Promise<Fence[]> {
  const rows = await trx.selectFrom('earlierFence').selectAll().where('projectId', '=', project.id).execute();
  return rows.map(fenceOf);
}

/**
 * Checks the start, each entry and each photo again. Returns the start's distance,
 * and the ids of whatever only an earlier version of the fence allowed.
 */
export async function checkPositions(write: ProjectWrite, sessionId: string, record: SessionRecord) {
  const fence = fenceOf(write.project);
  const judged = evidenceOf(sessionId, record).map((evidence): Evidence & PositionJudgement => ({
    ...evidence,
    ...judgePosition(fence, evidence.reading),
  }));
  const failed = judged.filter(({ verdict }) => verdict !== 'pass');
  const earlier = failed.length > 0 ? await earlierFences(write) : [];

  const positions = failed
    .filter(({ reading }) => !earlier.some((old) => judgePosition(old, reading).verdict === 'pass'))
    .map(({ of, id, verdict, distanceM }) => ({ of, id, reason: verdict, distanceM: Math.round(distanceM) }));
  if (positions.length > 0)
    throw new ApiError('position_refused', { positions, limit: fence.geofenceRadiusM });
  return { distanceM: judged[0]?.distanceM ?? 0, underEarlierFence: new Set(failed.map(({ id }) => id)) };
}
