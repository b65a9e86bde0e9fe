import { sql, type RawBuilder } from 'kysely';
import { inChunks } from '../database/bulk';
import type { ProjectWrite } from '../projects/projectLock';

// Items are made inside the database, because one line of a house model is an item on hundreds of lots.
// An item that exists keeps its progress, and follows its line's property and removal.
const FOLLOW = sql`
  on conflict (id) do update set "propertyId" = excluded."propertyId", removed = excluded.removed
  where item.removed <> excluded.removed or item."propertyId" is distinct from excluded."propertyId"`;

async function upsertItems({ trx }: ProjectWrite, source: RawBuilder<unknown>, onConflict = FOLLOW) {
  await sql`
    insert into item ("projectId", "lineId", removed, "approvedValue", "executedAmount", version, id, "propertyId")
    select line."projectId", line.id, line.removed, 0, 0, 0, ${source} ${onConflict}
  `.execute(trx);
}

/** The id that `itemIdFor` gives a model's line on a lot. */
const lotItems = (projectId: string) => sql`
  line.id || '-' || property.id, property.id
  from line join property on property."modelId" = line."modelId"
  where line."projectId" = ${projectId} and property."projectId" = ${projectId} and property.removed = 0`;

/** Brings items into step with the lines that this write has stamped. */
export async function followLines(write: ProjectWrite, { allNew }: { allNew: boolean }): Promise<void> {
  const { id, version } = write.project;
  // Being ready for a conflict makes PostgreSQL take half as long again.
  const onConflict = allNew ? sql`` : FOLLOW;
  await upsertItems(
    write,
    sql`line.id, line."propertyId" from line
      where line."projectId" = ${id} and line.version = ${version} and line."modelId" is null`,
    onConflict,
  );
  await upsertItems(write, sql`${lotItems(id)} and line.version = ${version}`, onConflict);
}

/** Gives lots the items of the model that they now have, in place of their former model's. */
export async function followModel(write: ProjectWrite, lotIds: string[]): Promise<void> {
  const { trx, project } = write;
  await inChunks(lotIds, async (chunk) => {
    await trx
      .updateTable('item')
      .set({ removed: 1 })
      .where('projectId', '=', project.id)
      .where('propertyId', 'in', chunk)
      .whereRef('id', '!=', 'lineId')
      .execute();
    await upsertItems(
      write,
      sql`${lotItems(project.id)} and line.removed = 0 and property.id in (${sql.join(chunk)})`,
    );
    return [];
  });
}
