import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { LONG_NAMES, type FamilyNames } from '../../preview/scenarios/names';
import { DEFAULT_LOCALE_TAG, type LocaleTag } from '../../preview/services/deviceLocales';
import type { Localization } from '../../src/i18n/createLocalization';
import { createTestLocalization } from '../../test/support/createTestLocalization';
import { PreviewApp } from './PreviewApp';

export { expect };

export type VariantOptions = { localeTag: LocaleTag; hasLongNames: boolean };

type Fixtures = {
  localization: Localization;
  t: TFunction;
  /** The names that this variant gives a scenario's family. */
  names: FamilyNames;
  app: PreviewApp;
};

const SHORT_NAMES = { A: 'Alex', B: 'Sam', children: ['Emma', 'Noah', 'Olivia', 'Lucas'] };
const EXPECTED_ERROR_PATTERNS = [
  // React logs these when a fault or the `newerDatabase` scenario reaches the error boundary.
  /Injected \w+ fault/,
  /DataReadError: Database operation "open"/,
  // LegendList's web build passes a phone's keyboard props on to a DOM element.
  /React does not recognize .* keyboard(ShouldPersistTaps|DismissMode) /,
];

export const test = baseTest.extend<VariantOptions & Fixtures>({
  localeTag: [DEFAULT_LOCALE_TAG, { option: true }],
  hasLongNames: [false, { option: true }],

  localization: ({ localeTag }, provide) => provide(createTestLocalization(localeTag)),
  t: ({ localization }, provide) => provide(localization.t),
  names: ({ hasLongNames }, provide) => provide(hasLongNames ? LONG_NAMES : SHORT_NAMES),

  app: async ({ page, localeTag, hasLongNames, localization }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await provide(new PreviewApp(page, { localeTag, hasLongNames, localization }));

    const unexpectedErrors = errors.filter(
      (error) => !EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(error)),
    );
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },
});
