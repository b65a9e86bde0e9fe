import { ApiError, type ErrorCode } from '@progress/api';
import { fork } from 'node:child_process';
import { extname } from 'node:path';
import pLimit from 'p-limit';
import type { JobInput, JobName, JobOutput } from './jobList';
import type { JobReply } from './jobProcess';

const JOB_MEMORY_MB = 1_536;
// Jobs make many short-lived rows, and the default of 16 has them copied again and again.
const JOB_NURSERY_MB = 32;
// A job keeps most of what it makes until it ends, so sweeping a small heap frees little.
const JOB_FIRST_SWEEP_MB = 384;
const JOB_SECONDS = 60;
const oneOfTwo = pLimit(2);

// The build puts jobProcess.js beside this code; the sources run through tsx.
const EXTENSION = extname(import.meta.filename);
const ENTRY = new URL(`./jobProcess${EXTENSION}`, import.meta.url);
const LOADER = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

/**
 * Runs a job in a process of its own, so that neither its time nor its memory can harm the server.
 * A large result should come back as a Buffer, which costs the server nothing to pass on.
 */
export function runJob<Name extends JobName>(
  name: Name,
  input: JobInput<Name>,
  whenTooHeavy: ErrorCode = 'file_too_complex',
): Promise<JobOutput<Name>> {
  return oneOfTwo(async () => {
    const child = fork(ENTRY, {
      execArgv: [
        ...LOADER,
        `--max-old-space-size=${JOB_MEMORY_MB}`,
        `--initial-old-space-size=${JOB_FIRST_SWEEP_MB}`,
        `--min-semi-space-size=${JOB_NURSERY_MB}`,
        `--max-semi-space-size=${JOB_NURSERY_MB}`,
      ],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: JOB_SECONDS * 1000,
      killSignal: 'SIGKILL',
    });
    try {
      const reply = await new Promise<JobReply>((resolve, reject) => {
        child.once('message', resolve).on('error', reject);
        child.once('exit', (code, signal) =>
          reject(signal ? new ApiError(whenTooHeavy) : new Error(`The job ${name} ended with ${code}`)),
        );
        child.send({ name, input });
      });
      if ('refusal' in reply)
        throw new ApiError(reply.refusal.code, reply.refusal.details, reply.refusal.message);
      if ('failure' in reply) throw reply.failure;
      return reply.output as JobOutput<Name>;
    } finally {
      child.kill();
    }
  });
}
