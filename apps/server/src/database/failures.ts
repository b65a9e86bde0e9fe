const codeOf = (error: Error) => String((error as NodeJS.ErrnoException).code);

/** From the file system, SQLite or PostgreSQL. */
export function isDiskFull(error: Error): boolean {
  return ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'].includes(codeOf(error));
}

/** Raised where no connection to PostgreSQL could be had. */
export class DatabaseUnreachable extends Error {}

// PostgreSQL's classes for a lost connection and a shutdown, and a write lock that SQLite never got.
const UNAVAILABLE_CODE = /^(08...|57P0.|SQLITE_BUSY.*)$/;
// What the driver says when its socket, the only one that the server opens, goes dead.
const LOST_CONNECTION =
  /^Connection terminated|is not queryable$|^(read|write) (ECONNRESET|EPIPE|ETIMEDOUT)$/;

export function isDatabaseUnavailable(error: Error): boolean {
  return (
    error instanceof DatabaseUnreachable ||
    UNAVAILABLE_CODE.test(codeOf(error)) ||
    LOST_CONNECTION.test(error.message)
  );
}
