import type { ReactElement } from 'react';
import { SelectField } from '../../components/pickers/SelectField';
import { StackScreen } from '../../components/StackScreen';
import { useLocalization } from '../../i18n/useLocalization';
import { usePreferences, useUpdatePreferences } from '../../state/usePreferences';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { usePreferenceOptions } from './usePreferenceOptions';

/** Each choice is stored and applied at once. */
export function PreferencesScreen(): ReactElement {
  const { t } = useLocalization();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const options = usePreferenceOptions();

  return (
    <StackScreen title={t('settings.preferences.title')}>
      <Section footnote={t('settings.preferences.footnote')}>
        <ListCard>
          <SelectField
            label={t('settings.preferences.language')}
            options={options.language}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
          <SelectField
            label={t('settings.preferences.firstWeekday')}
            options={options.firstWeekday}
            value={preferences.firstWeekday}
            onChange={(firstWeekday) => updatePreferences({ firstWeekday })}
          />
          <SelectField
            label={t('settings.preferences.appearance')}
            options={options.colorScheme}
            value={preferences.colorScheme}
            onChange={(colorScheme) => updatePreferences({ colorScheme })}
          />
        </ListCard>
      </Section>
    </StackScreen>
  );
}
