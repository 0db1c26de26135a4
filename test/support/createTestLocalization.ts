import { DEFAULT_LOCALE_TAG, DEVICE_LOCALES } from '../../preview/services/deviceLocales';
import { createLocalization, getSupportedLanguage } from '../../src/i18n/createLocalization';

/** The localization that the app uses on a device with `localeTag`. */
export function createTestLocalization(localeTag = DEFAULT_LOCALE_TAG) {
  const { languageCode, ...region } = DEVICE_LOCALES[localeTag];
  return createLocalization({ ...region, language: getSupportedLanguage(languageCode) });
}
