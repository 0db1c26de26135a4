import { createInstance, type TFunction } from 'i18next';
import { countDates } from '../domain/dates/dateRange';
import { addDays } from '../domain/dates/localDate';
import type { DateRange } from '../domain/dates/types';
import type { Language } from '../domain/family/types';
import type { Holiday } from '../domain/schedule/types';
import { createFormatter, type Formatter } from './createFormatter';
import { englishCatalog } from './en/catalog';
import { norwegianCatalog } from './nb/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

const CATALOGS: Record<Language, typeof englishCatalog> = {
  en: englishCatalog,
  nb: norwegianCatalog,
};

const NORWEGIAN_LANGUAGE_CODES = ['nb', 'nn', 'no'];

export type LocaleSettings = {
  language: Language;
  regionCode: string | null;
  /** ISO weekday: Monday is 1. */
  firstWeekday: number;
  uses24HourClock: boolean;
};

export type Localization = LocaleSettings &
  Formatter & {
    t: TFunction;
    /** "Emma, Noah and Lea". Hermes has no `Intl.ListFormat`. */
    formatList: (items: string[]) => string;
    /** "2 nights, back on Sunday 16 May". */
    formatStay: (range: DateRange) => string;
    getHolidayName: (holiday: Pick<Holiday, 'kind' | 'name'>) => string;
  };

export function getSupportedLanguage(languageCode: string): Language {
  return NORWEGIAN_LANGUAGE_CODES.includes(languageCode) ? 'nb' : 'en';
}

/** `t` returns interpolated values unescaped. Code that builds HTML escapes the result. */
export function createLocalization(settings: LocaleSettings): Localization {
  const { language, regionCode, uses24HourClock } = settings;
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: CATALOGS[language] } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  const { t } = i18n;
  const formatter = createFormatter(`${language}-${regionCode ?? 'GB'}`, uses24HourClock);

  return {
    ...settings,
    ...formatter,
    t,
    formatList: (items) => {
      const last = items[items.length - 1] ?? '';
      if (items.length < 2) return last;
      return t('common.listPair', { first: items.slice(0, -1).join(', '), last });
    },
    formatStay: (range) =>
      t('common.picker.returnSummary', {
        nights: t('common.nights', { count: countDates(range) }),
        date: formatter.formatDate(addDays(range.endDate, 1), 'weekdayDayMonth'),
      }),
    getHolidayName: ({ kind, name }) =>
      kind === 'custom' ? (name ?? '') : t(`common.holidayKinds.${kind}`),
  };
}
