import { AboutScreen } from '../../features/settings/AboutScreen';
import { ChildFormScreen } from '../../features/settings/children/ChildFormScreen';
import { ChildrenScreen } from '../../features/settings/children/ChildrenScreen';
import { ParentsScreen } from '../../features/settings/ParentsScreen';
import { PreferencesScreen } from '../../features/settings/PreferencesScreen';
import { FORM_OPTIONS } from '../screenOptions';

export { SettingsTab } from '../../features/settings/SettingsTab';

export const settingsScreens = {
  Parents: { screen: ParentsScreen, options: FORM_OPTIONS },
  Children: ChildrenScreen,
  ChildForm: { screen: ChildFormScreen, options: FORM_OPTIONS },
  Preferences: PreferencesScreen,
  About: AboutScreen,
};
