import { TZDate, tzOffset } from '@date-fns/tz';
import { ApiError } from '@progress/api';

const MINUTE_MS = 60_000;

/** From `start` up to but not including `end`, in epoch milliseconds. */
export interface Period {
  start: number;
  end: number;
}
export const ALL_TIME: Period = { start: 0, end: Number.MAX_SAFE_INTEGER };

function startOfDay(date: string, timeZone: string, daysLater = 0): number {
  const day = new Date(date);
  return new TZDate(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate() + daysLater,
    timeZone,
  ).getTime();
}

/** Both dates are whole days in the project's time zone. One that is left out leaves its side open. */
export function periodOf({ from, to }: { from?: string; to?: string }, timeZone: string): Period {
  if (from && to && from > to) {
    throw new ApiError('invalid_request', {
      fields: [{ path: 'to', message: 'The period ends before it starts' }],
    });
  }
  return {
    start: from ? startOfDay(from, timeZone) : ALL_TIME.start,
    end: to ? startOfDay(to, timeZone, 1) : ALL_TIME.end,
  };
}

/** A date whose UTC fields read as the clock on the site did, since a spreadsheet knows no time zones. */
export const siteClock = (at: number, timeZone: string): Date =>
  new Date(at + tzOffset(timeZone, new Date(at)) * MINUTE_MS);

export const siteDate = (at: number, timeZone: string): string =>
  siteClock(at, timeZone).toISOString().slice(0, 10);
