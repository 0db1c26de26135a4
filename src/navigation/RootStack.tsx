import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { WriteErrorProvider } from '../components/WriteErrorProvider';
import { useIsSetUp } from '../state/useIsSetUp';
import { FONT_FAMILIES } from '../ui/fonts';
import { backupScreens } from './screens/backupScreens';
import { calendarScreens } from './screens/calendarScreens';
import { deviationScreens } from './screens/deviationScreens';
import { exportScreens } from './screens/exportScreens';
import { holidayScreens } from './screens/holidayScreens';
import { noteScreens } from './screens/noteScreens';
import { rotationScreens } from './screens/rotationScreens';
import { settingsScreens } from './screens/settingsScreens';
import { setupScreens } from './screens/setupScreens';
import { Tabs } from './Tabs';

function useNeedsSetup(): boolean {
  return !useIsSetUp();
}

export const RootStack = createNativeStackNavigator({
  screenOptions: {
    title: '',
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 18 },
  },
  screenLayout: ({ children }) => <WriteErrorProvider>{children}</WriteErrorProvider>,
  groups: {
    Setup: { if: useNeedsSetup, screens: setupScreens },
    Main: {
      if: useIsSetUp,
      screens: {
        Tabs: { screen: Tabs, options: { headerShown: false } },
        ...calendarScreens,
        ...deviationScreens,
        ...noteScreens,
        ...settingsScreens,
        ...rotationScreens,
        ...holidayScreens,
        ...exportScreens,
      },
    },
    // Restore is reachable both before and after setup.
    Backup: { screens: backupScreens },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/native' {
  interface RootNavigator extends RootStackType {}
}
