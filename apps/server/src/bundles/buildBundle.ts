import type { Bundle } from '@progress/api';
import { may } from '@progress/domain';
import type { Database } from '../database/tables';
import type { ProjectScope } from '../http/handler';
import { describeProject } from '../projects/projectView';
import { toProperty } from '../projects/propertyView';
import {
  changedLineColumns,
  changedLineIds,
  changedProgress,
  changedProperties,
  spanOf,
} from './bundleBudget';
import { latestPhotos, ownSessions, pendingValues, reversedSessionIds } from './bundleSessions';
import { makeCursor, versionSince } from './cursor';

const idsOf = (rows: { id: string }[]) => rows.map((row) => row.id);

/** What a limited member reaches. Telling them of lines that left it would tell them of other properties. */
async function reachOf(db: Database, scope: ProjectScope) {
  if (scope.access.propertyIds === null) return null;
  const everything = spanOf(scope, 0);
  const properties = await changedProperties(db, everything);
  return {
    propertyIds: idsOf(properties),
    modelIds: properties.map((property) => property.modelId),
    lineIds: (await changedLineIds(db, everything, { removed: 0 })).sort(),
  };
}

/** Call it on a snapshot, so that the cursor is true of every row. */
export async function buildBundle(
  db: Database,
  userId: string,
  guarded: ProjectScope,
  givenCursor: string | undefined,
): Promise<Bundle> {
  const { projectId, access } = guarded;
  const { version } = await db
    .selectFrom('project')
    .select('version')
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();
  const scope = { ...guarded, version };
  const reach = await reachOf(db, scope);
  const cursor = makeCursor(userId, scope, reach);
  const span = spanOf(scope, versionSince(givenCursor, cursor));

  const properties = await changedProperties(db, span);
  const lines = await changedLineColumns(db, span);
  const removedLineIds = span.since > 0 ? await changedLineIds(db, span, { removed: 1 }) : [];
  const budgetChanged = lines.id.length + removedLineIds.length > 0;
  const models = await db
    .selectFrom('model')
    .select(['id', 'name'])
    .where('projectId', '=', projectId)
    .execute();
  return {
    cursor,
    full: span.since === 0,
    project: await describeProject(db, scope),
    models: models.filter((model) => reach?.modelIds.includes(model.id) ?? true),
    properties: properties.filter((property) => !property.removed).map(toProperty),
    lines,
    progress: await changedProgress(db, span),
    pending: may(access, 'seePending') ? await pendingValues(db, span, budgetChanged) : [],
    sessions: may(access, 'capture') ? await ownSessions(db, span, userId) : [],
    photos: await latestPhotos(db, span),
    removed: {
      propertyIds: idsOf(properties.filter((property) => property.removed)),
      lineIds: removedLineIds,
      photosOfSessionIds: await reversedSessionIds(db, span),
    },
  };
}
