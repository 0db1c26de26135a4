import { randomUUID } from 'expo-crypto';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { PixelRatio } from 'react-native';
import type { Services } from '../services';
import { createDatabaseFile } from './createDatabaseFile';
import { createFileService } from './createFileService';
import { getCurrentTimestamp } from './getCurrentTimestamp';
import { getDeviceLocale } from './getDeviceLocale';
import { playHaptic } from './playHaptic';
import { requestConfirmation } from './requestConfirmation';
import { SystemBars } from './SystemBars';
import { TimePicker } from './TimePicker';

export function createPhoneServices(): Services {
  return {
    databaseFile: createDatabaseFile(),
    files: createFileService(),
    getTimestamp: getCurrentTimestamp,
    createId: randomUUID,
    getDeviceLocale,
    getFontScale: () => PixelRatio.getFontScale(),
    requestConfirmation,
    playHaptic,
    hideSplashScreen,
    TimePicker,
    SystemBars,
  };
}
