import { createHash } from 'node:crypto';
import type { ProjectScope } from '../http/handler';

const digest = (value: unknown) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 12);

/** Who is asking, with what access, of which life of the project. A copy made under another is of no use. */
const standing = (userId: string, { epoch, access }: ProjectScope) => digest([userId, epoch, access]);

/** `reach` names the lines and properties that a limited member sees; when it changes they download again. */
export function makeCursor(userId: string, scope: ProjectScope, reach: unknown): string {
  return `${standing(userId, scope)}.${scope.version}.${digest(reach)}`;
}

/** Whether an ETag, weakened by a proxy or not, is of the project as it is now. */
export function isCurrent(etag: string | undefined, userId: string, scope: ProjectScope): boolean {
  return etag?.includes(`${standing(userId, scope)}.${scope.version}.`) ?? false;
}

/** The version from which changes can be sent, or 0 where the whole project must be. */
export function versionSince(given: string | undefined, current: string): number {
  const [standingThen, versionThen, reachThen] = (given ?? '').replace(/^W\/|"/g, '').split('.');
  const [standingNow, versionNow, reachNow] = current.split('.');
  const version = Number(versionThen);
  const follows = standingThen === standingNow && reachThen === reachNow && version <= Number(versionNow);
  return follows && Number.isInteger(version) && version > 0 ? version : 0;
}
