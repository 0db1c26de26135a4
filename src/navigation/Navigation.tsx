import { createStaticNavigation, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FONT_FAMILIES } from '../ui/fonts';
import { useTheme, type Theme } from '../ui/theme';
import { RootStack } from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);

function createNavigationTheme({ colors, colorScheme }: Theme): NavigationTheme {
  const { regular, medium, semibold, bold } = FONT_FAMILIES;
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.text,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: regular, fontWeight: 'normal' },
      medium: { fontFamily: medium, fontWeight: 'normal' },
      bold: { fontFamily: semibold, fontWeight: 'normal' },
      heavy: { fontFamily: bold, fontWeight: 'normal' },
    },
  };
}

export function Navigation({ onReady }: { onReady: () => void }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return <StaticNavigation theme={navigationTheme} onReady={onReady} />;
}
