import type { DeviceLocale } from '../../src/services';

export const DEVICE_LOCALES = {
  'en-GB': { languageCode: 'en', regionCode: 'GB', firstWeekday: 1, uses24HourClock: true },
  'en-US': { languageCode: 'en', regionCode: 'US', firstWeekday: 7, uses24HourClock: false },
  'en-NO': { languageCode: 'en', regionCode: 'NO', firstWeekday: 1, uses24HourClock: true },
  'nb-NO': { languageCode: 'nb', regionCode: 'NO', firstWeekday: 1, uses24HourClock: true },
  'da-DK': { languageCode: 'da', regionCode: 'DK', firstWeekday: 1, uses24HourClock: true },
} satisfies Record<string, DeviceLocale>;

export type LocaleTag = keyof typeof DEVICE_LOCALES;

export const LOCALE_TAGS = Object.keys(DEVICE_LOCALES) as LocaleTag[];

export const DEFAULT_LOCALE_TAG: LocaleTag = 'en-GB';
