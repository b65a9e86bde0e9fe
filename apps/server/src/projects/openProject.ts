import { ApiError } from '@progress/api';
import type { Database, ProjectRow } from '../database/tables';
import type { Services } from '../services';
import { writeProject, type ProjectWrite } from './projectLock';

export const readProject = (db: Database, projectId: string): Promise<ProjectRow> =>
  db
    .selectFrom('project')
    .selectAll()
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));

/** A write that an archived project refuses. */
export function writeOpenProject<Result>(
  services: Pick<Services, 'db' | 'now'>,
  projectId: string,
  work: (write: ProjectWrite) => Promise<Result>,
): Promise<Result> {
  return writeProject(services, projectId, (write) => {
    if (write.project.archived === 1) throw new ApiError('project_archived');
    return work(write);
  });
}
