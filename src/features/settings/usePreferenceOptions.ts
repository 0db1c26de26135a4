import { createWeekdayOptions } from '../../components/pickers/createWeekdayOptions';
import { MONDAY, SATURDAY, SUNDAY } from '../../domain/dates/weeks';
import type { ColorScheme, Language } from '../../domain/family/types';
import { useLocalization } from '../../i18n/useLocalization';
import { usePreferences } from '../../state/usePreferences';
import type { ChoiceOption } from '../../ui/ChipGroup';

/** Never translated, so that a reader finds their own language whichever one is active. */
const LANGUAGE_OPTIONS: ChoiceOption<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'nb', label: 'Norsk bokmål' },
];

const FIRST_WEEKDAYS = [MONDAY, SATURDAY, SUNDAY];

/** The value null follows the device. */
type PreferenceOptions = {
  language: ChoiceOption<Language | null>[];
  firstWeekday: ChoiceOption<number | null>[];
  colorScheme: ChoiceOption<ColorScheme | null>[];
};

export function usePreferenceOptions(): PreferenceOptions {
  const localization = useLocalization();
  const { t } = localization;
  const automaticOption = { value: null, label: t('settings.preferences.automatic') };
  const weekdayOptions = createWeekdayOptions(FIRST_WEEKDAYS, localization);
  return {
    language: [automaticOption, ...LANGUAGE_OPTIONS],
    firstWeekday: [automaticOption, ...weekdayOptions],
    colorScheme: [
      automaticOption,
      { value: 'light', label: t('settings.preferences.light') },
      { value: 'dark', label: t('settings.preferences.dark') },
    ],
  };
}

/** "English, Dark": the preferences that differ from the device's. */
export function usePreferenceSummary(): string {
  const { t } = useLocalization();
  const options = usePreferenceOptions();
  const preferences = usePreferences();
  const labels = (['language', 'firstWeekday', 'colorScheme'] as const)
    .filter((name) => preferences[name] !== null)
    .flatMap((name) => options[name].find(({ value }) => value === preferences[name])?.label ?? []);
  return labels.length === 0 ? t('settings.preferences.followsPhone') : labels.join(', ');
}
