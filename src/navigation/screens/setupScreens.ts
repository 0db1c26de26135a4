import { SetupScreen } from '../../features/setup/SetupScreen';

export const setupScreens = {
  Setup: { screen: SetupScreen, options: { headerShown: false } },
};
