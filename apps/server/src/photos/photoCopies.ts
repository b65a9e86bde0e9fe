import { ApiError, type PhotoSize } from '@progress/api';
import { LIMITS } from '@progress/domain';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import type { PhotoRow } from '../database/tables';
import { JpegInspector } from './jpegInspector';
import { photoPath } from './photoFolder';

const COPIES: Record<PhotoSize, { longEdge?: number; quality: number }> = {
  original: { quality: 90 },
  preview: { longEdge: 1024, quality: 70 },
  thumb: { longEdge: 320, quality: 70 },
};
// Decoding shares its threads with the disk, so uploads keep some for themselves.
const twoAtOnce = pLimit(2);

async function reencode(original: Buffer, size: PhotoSize): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const { longEdge, quality } = COPIES[size];
  return sharp(original, { failOn: 'none', limitInputPixels: LIMITS.photoPixels })
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer()
    .catch(() => {
      throw new ApiError('invalid_photo');
    });
}

function mayHoldMetadata(jpeg: Buffer): boolean {
  const inspector = new JpegInspector();
  inspector.push(jpeg);
  return inspector.mayHoldMetadata;
}

/** The path of a copy with no metadata, made the first time that it is asked for. */
export async function cleanCopyPath(dataDir: string, photo: PhotoRow, size: PhotoSize): Promise<string> {
  const path = join(dataDir, 'photo-cache', photo.sha256.slice(0, 2), `${photo.sha256}-${size}.jpg`);
  if (existsSync(path)) return path;
  return twoAtOnce(async () => {
    const originalPath = photoPath(dataDir, photo.file);
    const original = await readFile(originalPath);
    if (size === 'original' && !mayHoldMetadata(original)) return originalPath;
    const temporary = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(temporary, await reencode(original, size), { flush: true });
    await rename(temporary, path);
    return path;
  });
}
