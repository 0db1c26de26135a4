import { BackupScreen } from '../../features/backup/BackupScreen';
import { RestoreScreen } from '../../features/backup/RestoreScreen';
import { useIsSetUp } from '../../state/useIsSetUp';

export const backupScreens = {
  // Erasing all data removes this route, so the app returns to setup.
  Backup: { screen: BackupScreen, if: useIsSetUp },
  Restore: RestoreScreen,
};
