import { getCalendars, getLocales } from 'expo-localization';
import { MONDAY, SUNDAY } from '../domain/dates/weeks';
import type { DeviceLocale } from '../services';

/** expo-localization numbers Sunday as 1 and Saturday as 7. */
function toIsoWeekday(weekday: number): number {
  return weekday === 1 ? SUNDAY : weekday - 1;
}

export function getDeviceLocale(): DeviceLocale {
  const [{ languageCode, regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageCode: languageCode ?? 'en',
    regionCode,
    firstWeekday: firstWeekday ? toIsoWeekday(firstWeekday) : MONDAY,
    uses24HourClock: uses24hourClock ?? true,
  };
}
