/** Instants are epoch milliseconds. A `CalendarDate` is `YYYY-MM-DD` in India. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has one time zone and no daylight saving time.
const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

export function getIndiaDate(instant: number): CalendarDate {
  return new Date(instant + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getIndiaClock(instant: number): { hours: number; minutes: number } {
  const shifted = new Date(instant + INDIA_OFFSET_MS);
  return { hours: shifted.getUTCHours(), minutes: shifted.getUTCMinutes() };
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** `month` is 1 to 12. */
export function splitDate(date: CalendarDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}
