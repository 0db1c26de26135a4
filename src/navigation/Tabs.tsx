import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WriteErrorProvider } from '../components/WriteErrorProvider';
import { CalendarTab } from '../features/calendar/CalendarTab';
import { DeviationsTab } from '../features/deviations/tab/DeviationsTab';
import { NotesTab } from '../features/notes/NotesTab';
import { useNoteDraftRecovery } from '../features/notes/useNoteDraftRecovery';
import { SettingsTab } from '../features/settings/SettingsTab';
import { useLocalization } from '../i18n/useLocalization';
import { FONT_FAMILIES } from '../ui/fonts';
import { Icon, type IconGlyph } from '../ui/Icon';
import { useTheme } from '../ui/theme';

const TAB_BAR_HEIGHT = 58;

const TABS = {
  Calendar: { icon: CalendarDays, labelKey: 'common.tabs.calendar' },
  Deviations: { icon: ArrowLeftRight, labelKey: 'common.tabs.deviations' },
  Notes: { icon: NotebookPen, labelKey: 'common.tabs.notes' },
  Settings: { icon: Settings, labelKey: 'common.tabs.settings' },
} as const satisfies Record<string, { icon: IconGlyph; labelKey: string }>;

export const Tabs = createBottomTabNavigator({
  screenLayout: ({ children }) => <WriteErrorProvider>{children}</WriteErrorProvider>,
  screens: {
    Calendar: CalendarTab,
    Deviations: DeviationsTab,
    Notes: NotesTab,
    Settings: SettingsTab,
  },
}).with(function TabNavigator({ Navigator }) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useNoteDraftRecovery();

  function getTabOptions(routeName: keyof typeof TABS): BottomTabNavigationOptions {
    const { icon, labelKey } = TABS[routeName];
    return {
      headerShown: false,
      title: t(labelKey),
      tabBarAccessibilityLabel: t(labelKey),
      tabBarIcon: ({ focused }) => (
        <Icon icon={icon} size={23} color={focused ? 'text' : 'textMuted'} />
      ),
      tabBarActiveTintColor: colors.text,
      tabBarInactiveTintColor: colors.textMuted,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11.5, lineHeight: 15 },
      tabBarStyle: {
        backgroundColor: colors.surface,
        height: TAB_BAR_HEIGHT + insets.bottom,
        paddingTop: 2,
      },
    };
  }

  return <Navigator screenOptions={({ route }) => getTabOptions(route.name)} />;
});
