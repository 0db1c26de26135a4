import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../services';

const ISO_MONDAY = 1;
const ISO_SUNDAY = 7;

/** expo-localization numbers Sunday as 1 and Saturday as 7. */
function toIsoWeekday(weekday: number): number {
  return weekday === 1 ? ISO_SUNDAY : weekday - 1;
}

export function getDeviceLocale(): DeviceLocale {
  const [{ languageCode, regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageCode: languageCode ?? 'en',
    regionCode,
    firstWeekday: firstWeekday ? toIsoWeekday(firstWeekday) : ISO_MONDAY,
    uses24HourClock: uses24hourClock ?? true,
  };
}
