import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { WriteErrorProvider } from '../components/WriteErrorProvider';
import { BackupScreen } from '../features/backup/BackupScreen';
import { RestoreScreen } from '../features/backup/RestoreScreen';
import { DayDetailScreen } from '../features/calendar/day/DayDetailScreen';
import { StatisticsScreen } from '../features/calendar/statistics/StatisticsScreen';
import { DeviationFormScreen } from '../features/deviations/form/DeviationFormScreen';
import { SwapFormScreen } from '../features/deviations/form/SwapFormScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { NoteFormScreen } from '../features/notes/NoteFormScreen';
import { AddHolidayScreen } from '../features/plan/holidays/AddHolidayScreen';
import { ChristmasYearsScreen } from '../features/plan/holidays/ChristmasYearsScreen';
import { HolidayOrderScreen } from '../features/plan/holidays/HolidayOrderScreen';
import { HolidayScreen } from '../features/plan/holidays/HolidayScreen';
import { HolidaysScreen } from '../features/plan/holidays/HolidaysScreen';
import { HolidayRuleFormScreen } from '../features/plan/holidays/ruleForm/HolidayRuleFormScreen';
import { HolidayYearFormScreen } from '../features/plan/holidays/yearForm/HolidayYearFormScreen';
import { RotationFormScreen } from '../features/plan/rotation/RotationFormScreen';
import { RotationScreen } from '../features/plan/rotation/RotationScreen';
import { VisitFormScreen } from '../features/plan/visits/VisitFormScreen';
import { VisitsScreen } from '../features/plan/visits/VisitsScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { ChildFormScreen } from '../features/settings/children/ChildFormScreen';
import { ChildrenScreen } from '../features/settings/children/ChildrenScreen';
import { ParentsScreen } from '../features/settings/ParentsScreen';
import { PreferencesScreen } from '../features/settings/PreferencesScreen';
import { SetupScreen } from '../features/setup/SetupScreen';
import { useIsSetUp } from '../state/useIsSetUp';
import { FONT_FAMILIES } from '../ui/fonts';
import { FORM_OPTIONS, SHEET_OPTIONS } from './screenOptions';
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
    Setup: {
      if: useNeedsSetup,
      screens: {
        Setup: { screen: SetupScreen, options: { headerShown: false } },
      },
    },
    Main: {
      if: useIsSetUp,
      screens: {
        Tabs: { screen: Tabs, options: { headerShown: false } },

        DayDetail: { screen: DayDetailScreen, options: SHEET_OPTIONS },
        Statistics: StatisticsScreen,

        DeviationForm: { screen: DeviationFormScreen, options: FORM_OPTIONS },
        SwapForm: { screen: SwapFormScreen, options: FORM_OPTIONS },

        NoteForm: { screen: NoteFormScreen, options: FORM_OPTIONS },

        Parents: { screen: ParentsScreen, options: FORM_OPTIONS },
        Children: ChildrenScreen,
        ChildForm: { screen: ChildFormScreen, options: FORM_OPTIONS },
        Preferences: PreferencesScreen,
        About: AboutScreen,

        Rotation: RotationScreen,
        RotationForm: { screen: RotationFormScreen, options: FORM_OPTIONS },
        Visits: VisitsScreen,
        VisitForm: { screen: VisitFormScreen, options: FORM_OPTIONS },

        Holidays: HolidaysScreen,
        Holiday: HolidayScreen,
        ChristmasYears: ChristmasYearsScreen,
        AddHoliday: { screen: AddHolidayScreen, options: FORM_OPTIONS },
        HolidayOrder: { screen: HolidayOrderScreen, options: FORM_OPTIONS },
        HolidayRuleForm: { screen: HolidayRuleFormScreen, options: FORM_OPTIONS },
        HolidayYearForm: { screen: HolidayYearFormScreen, options: FORM_OPTIONS },

        Export: ExportScreen,
      },
    },
    // Restore is reachable both before and after setup.
    Backup: {
      screens: {
        // Erasing all data removes this route, so the app returns to setup.
        Backup: { screen: BackupScreen, if: useIsSetUp },
        Restore: RestoreScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/native' {
  interface RootNavigator extends RootStackType {}
}
