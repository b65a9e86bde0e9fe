import { ApiError } from '@progress/api';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Services } from '../services';
import { isPostgres } from '../database/engine';
import { prepared } from '../database/prepared';
import type { Database, ProjectRow } from '../database/tables';

/** One write to a project. Rows that it changes are stamped with `project.version`. */
export interface ProjectWrite {
  trx: Database;
  project: ProjectRow;
  /** The server's clock, never earlier than the project's last write, so a closed period stays closed. */
  at: number;
}

// On PostgreSQL one write holds a project's lock and one stands ready. More would only use up connections.
const turnsByProject = new LRUCache<string, LimitFunction>({ max: 1_000, memoMethod: () => pLimit(2) });

const raiseVersion = prepared((db, { projectId, at }: { projectId: string; at: number }) =>
  db
    .updateTable('project')
    .set((eb) => ({
      version: eb('version', '+', 1),
      updatedAt: eb.case().when('updatedAt', '>', at).then(eb.ref('updatedAt')).else(at).end(),
    }))
    .where('id', '=', projectId)
    .returningAll(),
);

/** Raising the version first locks the project on both engines, so its writes run one at a time. */
export function writeProject<Result>(
  { db, now }: Pick<Services, 'db' | 'now'>,
  projectId: string,
  work: (write: ProjectWrite) => Promise<Result>,
): Promise<Result> {
  const whileLocked = async (trx: Database) => {
    const [project] = await raiseVersion(trx, { projectId, at: now() });
    if (!project) throw new ApiError('not_found');
    return work({ trx, project, at: project.updatedAt });
  };
  const write = () => db.transaction().execute(whileLocked);
  return isPostgres(db) ? turnsByProject.memo(projectId)(write) : write();
}

/** Several reads that see one state of the database. */
export function readSnapshot<Result>(
  db: Database,
  read: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}
