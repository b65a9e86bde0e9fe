import { tz } from '@date-fns/tz';
import { addMonths, endOfMonth, formatISO, startOfMonth } from 'date-fns';

/** A calendar month in the project's time zone: 0 is this one and -1 the last. */
export function monthPeriod(timeZone: string, monthsAhead: number, now = new Date()) {
  const month = addMonths(now, monthsAhead, { in: tz(timeZone) });
  const day = (date: Date) => formatISO(date, { representation: 'date' });
  return { from: day(startOfMonth(month)), to: day(endOfMonth(month)) };
}

export const PRESETS = ['thisMonth', 'lastMonth', 'allTime'] as const;

export const presetPeriods = (timeZone: string) => ({
  thisMonth: monthPeriod(timeZone, 0),
  lastMonth: monthPeriod(timeZone, -1),
  allTime: { from: '', to: '' },
});
