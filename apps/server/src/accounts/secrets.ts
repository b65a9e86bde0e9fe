import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Secrets are long and random, so a fast hash is enough to keep them out of the database. */
export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
