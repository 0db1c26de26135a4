import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { LONG_NAMES, type FamilyNames } from '../../preview/scenarios/names';
import {
  DEFAULT_LOCALE_TAG,
  DEVICE_LOCALES,
  type LocaleTag,
} from '../../preview/services/deviceLocales';
import {
  createLocalization,
  getSupportedLanguage,
  type Localization,
} from '../../src/i18n/createLocalization';
import { PreviewApp } from './PreviewApp';

export { expect };

export type VariantOptions = { localeTag: LocaleTag; hasLongNames: boolean };

type Fixtures = {
  /** Console errors and uncaught errors that match are part of the test. */
  expectedErrorPattern: RegExp | null;
  localization: Localization;
  t: TFunction;
  /** The names that this variant gives a scenario's family. */
  names: FamilyNames;
  app: PreviewApp;
};

const SHORT_NAMES = { A: 'Alex', B: 'Sam', children: ['Emma', 'Noah', 'Olivia', 'Lucas'] };
const INJECTED_FAULT_PATTERN = /Injected \w+ fault/;

export const test = baseTest.extend<VariantOptions & Fixtures>({
  localeTag: [DEFAULT_LOCALE_TAG, { option: true }],
  hasLongNames: [false, { option: true }],
  expectedErrorPattern: [null, { option: true }],

  localization: async ({ localeTag }, provide) => {
    const { languageCode, ...region } = DEVICE_LOCALES[localeTag];
    await provide(createLocalization({ ...region, language: getSupportedLanguage(languageCode) }));
  },
  t: ({ localization }, provide) => provide(localization.t),
  names: ({ hasLongNames }, provide) => provide(hasLongNames ? LONG_NAMES : SHORT_NAMES),

  app: async (
    { page, baseURL, localeTag, hasLongNames, localization, expectedErrorPattern },
    provide,
  ) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await provide(new PreviewApp(page, { baseURL, localeTag, hasLongNames, localization }));

    const unexpectedErrors = errors.filter(
      (error) => !INJECTED_FAULT_PATTERN.test(error) && !expectedErrorPattern?.test(error),
    );
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },
});
