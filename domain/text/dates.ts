import type { TFunction } from 'i18next';

import {
  addDays,
  type CalendarDate,
  DAY_MS,
  getIndiaClock,
  getIndiaDate,
  HOUR_MS,
  MINUTE_MS,
  splitDate,
} from '../time';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `12 Jan` */
export function formatShortDate(t: TFunction, date: CalendarDate): string {
  const { month, day } = splitDate(date);
  return `${day} ${t('time.months').split(' ')[month - 1]}`;
}

/** `12 Jan 2027` */
export function formatDate(t: TFunction, date: CalendarDate): string {
  return `${formatShortDate(t, date)} ${splitDate(date).year}`;
}

/** `12–18 Jan 2027` */
export function formatDateRange(t: TFunction, from: CalendarDate, to: CalendarDate): string {
  const start = splitDate(from);
  const end = splitDate(to);
  if (from === to) return formatDate(t, to);
  if (start.year !== end.year) return `${formatDate(t, from)} – ${formatDate(t, to)}`;
  if (start.month !== end.month) return `${formatShortDate(t, from)} – ${formatDate(t, to)}`;
  return `${start.day}–${formatDate(t, to)}`;
}

/** `10:02 am`, in India. */
export function formatTime(t: TFunction, instant: number): string {
  const { hours, minutes } = getIndiaClock(instant);
  const time = `${hours % 12 || 12}:${padTwoDigits(minutes)}`;
  return t(hours < 12 ? 'time.am' : 'time.pm', { time });
}

/** `12 Jan 2027, 10:02 am` */
export function formatDateTime(t: TFunction, instant: number): string {
  return `${formatDate(t, getIndiaDate(instant))}, ${formatTime(t, instant)}`;
}

/** `Today`, `Yesterday` or the date. */
export function formatDay(t: TFunction, instant: number, now: number): string {
  const date = getIndiaDate(instant);
  const today = getIndiaDate(now);
  if (date === today) return t('time.today');
  return date === addDays(today, -1) ? t('time.yesterday') : formatDate(t, date);
}

/** `23 h 41 min` */
export function formatDuration(t: TFunction, durationMs: number): string {
  const totalMinutes = Math.max(1, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  if (minutes === 0) return t('time.hours', { hours });
  return `${t('time.hours', { hours })} ${t('time.minutes', { minutes })}`;
}

/** `4 min ago`, or the date after a day. */
export function formatAge(t: TFunction, instant: number, now: number): string {
  const ageMs = now - instant;
  if (ageMs < MINUTE_MS) return t('time.justNow');
  if (ageMs >= DAY_MS) return formatShortDate(t, getIndiaDate(instant));
  const truncatedMs = ageMs < HOUR_MS ? ageMs : ageMs - (ageMs % HOUR_MS);
  return t('time.ago', { duration: formatDuration(t, truncatedMs) });
}

/** `0:34` */
export function formatPlaybackTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${padTwoDigits(Math.floor(seconds % 60))}`;
}
