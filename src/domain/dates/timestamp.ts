import { padTwoDigits } from './epochDay';
import type { LocalDate, LocalTime, Timestamp } from './types';

/** `utcOffsetMinutes` is positive east of Greenwich: 60 for Oslo in winter. */
export function createTimestamp(epochMilliseconds: number, utcOffsetMinutes: number): Timestamp {
  const wallClock = new Date(epochMilliseconds + utcOffsetMinutes * 60_000).toISOString();
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = padTwoDigits(Math.floor(Math.abs(utcOffsetMinutes) / 60));
  const minutes = padTwoDigits(Math.abs(utcOffsetMinutes) % 60);
  return `${wallClock.slice(0, 19)}${sign}${hours}:${minutes}`;
}

export function getTimestampDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

export function getTimestampTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}
