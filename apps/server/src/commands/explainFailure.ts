import { isDatabaseUnavailable, isDiskFull } from '../database/failures';
import { OperatorError } from '../operatorError';

type SystemError = NodeJS.ErrnoException & { port?: number };

/** What to tell the operator, for the failures that are theirs to put right. */
export function explainFailure(failure: unknown): string | undefined {
  if (!(failure instanceof Error)) return undefined;
  if (failure instanceof OperatorError) return failure.message;
  if (isDiskFull(failure)) return 'The disk is full. Free some space and try again.';
  const { code, syscall, port, path, message } = failure as SystemError;
  if (code === 'EADDRINUSE')
    return `Port ${port} is already in use. Stop what uses it, or choose another with PORT.`;
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    return `Cannot listen there. Check HOST and PORT. (${message})`;
  if (isDatabaseUnavailable(failure)) return `The database cannot be reached. (${message})`;
  return path && `Cannot use ${path}. (${message})`;
}
