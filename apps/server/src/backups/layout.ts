import { z } from 'zod';

// The entries of a backup, in order: the manifest, pages of rows as gzipped JSON, then the photos.
export const MANIFEST = 'manifest.json';
export const ROWS_ENTRY = /^rows\/(\w+)\/\d+\.json\.gz$/;
/** It has no room for a dot or a leading slash, so a backup can write nowhere but the photo folder. */
export const PHOTO_ENTRY = /^photos\/(\w+\/[\w-]+\.jpg)$/;

export const manifestSchema = z.object({ createdAt: z.string(), migrations: z.array(z.string()) });
export type Manifest = z.infer<typeof manifestSchema>;
