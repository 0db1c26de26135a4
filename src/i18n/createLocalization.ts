import { createInstance, type TFunction } from 'i18next';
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

  return {
    ...settings,
    ...createFormatter(`${language}-${regionCode ?? 'GB'}`, uses24HourClock),
    t,
    formatList: (items) => {
      const last = items[items.length - 1] ?? '';
      if (items.length < 2) return last;
      return t('common.listPair', { first: items.slice(0, -1).join(', '), last });
    },
    getHolidayName: ({ kind, name }) =>
      kind === 'custom' ? (name ?? '') : t(`common.holidayKinds.${kind}`),
  };
}
