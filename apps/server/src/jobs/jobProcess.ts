import { ApiError, type ErrorBody } from '@progress/api';
import { JOBS, type JobName } from './jobList';

export type JobReply = { output: unknown } | { refusal: ErrorBody } | { failure: unknown };

async function perform({ name, input }: { name: JobName; input: never }): Promise<JobReply> {
  try {
    const job = await JOBS[name]();
    return { output: await job(input) };
  } catch (error) {
    return error instanceof ApiError ? { refusal: error.body } : { failure: error };
  }
}

process.once('message', (request: { name: JobName; input: never }) => {
  void perform(request).then((reply) => process.send?.(reply));
});
process.once('disconnect', () => process.exit());
