import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';
import { OperatorError } from '../operatorError';

// A backup is a plain tar file. Its last entry is the hash of all the others, so a cut or damaged one shows.
const SEAL = 'sha256';

export interface ArchiveEntry {
  name: string;
  bytes: Buffer;
}

/** The file appears under its name only once it is whole and on disk. */
export async function writeArchive(file: string, entries: AsyncIterable<ArchiveEntry>): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  const pack = tar.pack();
  const written = pipeline(pack, createWriteStream(partial, { mode: 0o600, flush: true }));
  const add = ({ name, bytes }: ArchiveEntry) =>
    new Promise<void>((resolve, reject) => {
      pack
        .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  const fill = async () => {
    const hash = createHash('sha256');
    for await (const entry of entries) {
      hash.update(entry.name).update(entry.bytes);
      await add(entry);
    }
    await add({ name: SEAL, bytes: Buffer.from(hash.digest('hex')) });
    pack.finalize();
  };
  try {
    await Promise.all([written, fill().catch((error: Error) => pack.destroy(error))]);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Throws, at the latest after the last entry, unless the file is a whole backup. */
export async function* readArchive(file: string): AsyncGenerator<ArchiveEntry> {
  const hash = createHash('sha256');
  const extract = tar.extract();
  // Its failure reaches the loop below.
  pipeline(createReadStream(file), extract).catch(() => undefined);
  try {
    for await (const entry of extract) {
      const [{ name }, bytes] = [entry.header, await buffer(entry)];
      if (name === SEAL) {
        if (bytes.toString() === hash.digest('hex')) return;
        break;
      }
      hash.update(name).update(bytes);
      yield { name, bytes };
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
  }
  throw new OperatorError(`${file} is not a whole backup. Nothing was changed.`);
}
