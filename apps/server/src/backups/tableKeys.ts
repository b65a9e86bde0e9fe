import type { Tables } from '../database/tables';

/** Every table, parents first, with the key that it is read by. Null keeps a table out of backups. */
export const TABLE_KEYS: { [Table in keyof Tables]: (keyof Tables[Table])[] | null } = {
  user: ['id'],
  token: ['hash'],
  link: ['hash'],
  signInFailure: null,
  project: ['id'],
  earlierFence: ['projectId', 'version'],
  membership: ['userId', 'projectId'],
  model: ['id'],
  property: ['id'],
  line: ['id'],
  item: ['id'],
  sessionClaim: ['id'],
  session: ['id'],
  entry: ['id'],
  photo: ['id'],
  strayFile: null,
  ledger: ['id'],
};
