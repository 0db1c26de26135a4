export const settingsScreens = {};
export function SettingsTab(): null {
  return null;
}
