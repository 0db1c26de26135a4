import { ChildFormScreen } from '../../features/settings/children/ChildFormScreen';
import { ChildrenScreen } from '../../features/settings/children/ChildrenScreen';
import { FORM_OPTIONS } from '../screenOptions';

export function SettingsTab(): null {
  return null;
}

export const settingsScreens = {
  Children: ChildrenScreen,
  ChildForm: { screen: ChildFormScreen, options: FORM_OPTIONS },
};
