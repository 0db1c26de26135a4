import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform } from 'react-native';
import type { SystemBarsProps } from '../services';

export function SystemBars(props: SystemBarsProps): ReactNode {
  const { preferredColorScheme, colorScheme, backgroundColor } = props;
  // In both bars, `style` is the color of the icons.
  const iconStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    Appearance.setColorScheme(preferredColorScheme ?? 'auto');
  }, [preferredColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <>
      <StatusBar style={iconStyle} />
      {Platform.OS === 'android' && <NavigationBar style={iconStyle} />}
    </>
  );
}
