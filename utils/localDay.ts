import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { createRange } from './createRange';

/** Returns the date of time in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDay(time: number | Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** Returns dayCount consecutive local days, ending with the day of currentTime. */
export function listRecentDays(currentTime: number, dayCount: number): string[] {
  return createRange(dayCount).map((index) => formatLocalDay(subDays(currentTime, dayCount - 1 - index)));
}

/** '2027-01-07' gives '7 Jan'. */
export function formatShortDay(day: string): string {
  return format(parseISO(day), 'd MMM');
}

/** '2027-01-07' gives 'Thursday, 7 January'. */
export function formatLongDay(day: string): string {
  return format(parseISO(day), 'EEEE, d MMMM');
}
