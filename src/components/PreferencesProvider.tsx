import { ThemeProvider } from '@shopify/restyle';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DEFAULT_PARENT_COLORS } from '../domain/family/parentPalette';
import type { Preferences } from '../domain/family/types';
import { createLocalization, getSupportedLanguage } from '../i18n/createLocalization';
import { LocalizationContext } from '../i18n/useLocalization';
import { useServices } from '../services';
import { useDeviceLocale } from '../state/useDeviceLocale';
import { createTheme } from '../ui/theme';

type PreferencesProviderProps = { preferences: Preferences; children: ReactNode };

/** Supplies the language, formats and theme: the user's choice, else the device's. */
export function PreferencesProvider({
  preferences,
  children,
}: PreferencesProviderProps): ReactElement {
  const { SystemBars } = useServices();
  const deviceLocale = useDeviceLocale();
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const { regionCode, uses24HourClock } = deviceLocale;
  const language = preferences.language ?? getSupportedLanguage(deviceLocale.languageCode);
  const firstWeekday = preferences.firstWeekday ?? deviceLocale.firstWeekday;
  const colorScheme = preferences.colorScheme ?? deviceColorScheme;

  const localization = useMemo(
    () => createLocalization({ language, regionCode, firstWeekday, uses24HourClock }),
    [language, regionCode, firstWeekday, uses24HourClock],
  );
  const theme = useMemo(() => createTheme(colorScheme, DEFAULT_PARENT_COLORS), [colorScheme]);

  return (
    <LocalizationContext value={localization}>
      <SystemBars
        preferredColorScheme={preferences.colorScheme}
        colorScheme={colorScheme}
        backgroundColor={theme.colors.background}
      />
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </LocalizationContext>
  );
}
