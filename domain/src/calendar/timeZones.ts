import * as z from 'zod';
import type { CalendarDate } from './calendarDate';
import { addDuration, HOUR_MS } from './durations';

// Russia has no daylight saving time. A table makes the phone and the server agree on the date
// regardless of the time zone data of the phone, and Hermes has only a partial Intl.
const UTC_OFFSET_HOURS = {
  'Europe/Kaliningrad': 2,
  'Europe/Moscow': 3,
  'Europe/Kirov': 3,
  'Europe/Volgograd': 3,
  'Europe/Astrakhan': 4,
  'Europe/Samara': 4,
  'Europe/Saratov': 4,
  'Europe/Ulyanovsk': 4,
  'Asia/Yekaterinburg': 5,
  'Asia/Omsk': 6,
  'Asia/Barnaul': 7,
  'Asia/Krasnoyarsk': 7,
  'Asia/Novokuznetsk': 7,
  'Asia/Novosibirsk': 7,
  'Asia/Tomsk': 7,
  'Asia/Irkutsk': 8,
  'Asia/Chita': 9,
  'Asia/Khandyga': 9,
  'Asia/Yakutsk': 9,
  'Asia/Ust-Nera': 10,
  'Asia/Vladivostok': 10,
  'Asia/Magadan': 11,
  'Asia/Sakhalin': 11,
  'Asia/Srednekolymsk': 11,
  'Asia/Anadyr': 12,
  'Asia/Kamchatka': 12,
} as const;

export type TimeZone = keyof typeof UTC_OFFSET_HOURS;
export const TIME_ZONES = Object.keys(UTC_OFFSET_HOURS) as TimeZone[];
export const timeZoneSchema = z.enum(TIME_ZONES);

export function getUtcOffsetHours(timeZone: TimeZone): number {
  return UTC_OFFSET_HOURS[timeZone];
}

function shiftToTimeZone(instant: Date, timeZone: TimeZone): Date {
  return addDuration(instant, getUtcOffsetHours(timeZone) * HOUR_MS);
}

export function getLocalDate(instant: Date, timeZone: TimeZone): CalendarDate {
  return shiftToTimeZone(instant, timeZone).toISOString().slice(0, 10) as CalendarDate;
}

/** Returns `HH:mm`. */
export function getLocalTime(instant: Date, timeZone: TimeZone): string {
  return shiftToTimeZone(instant, timeZone).toISOString().slice(11, 16);
}

export function getDayStartInstant(date: CalendarDate, timeZone: TimeZone): Date {
  return addDuration(new Date(date), -getUtcOffsetHours(timeZone) * HOUR_MS);
}
