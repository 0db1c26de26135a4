import { createContext, useContext, type ComponentType } from 'react';
import type { Database } from './database/Database';
import type { LocalTime, Timestamp } from './domain/dates/types';
import type { ColorScheme } from './domain/family/types';

export type DeviceLocale = {
  /** ISO 639, such as `en` or `nb`. */
  languageCode: string;
  /** ISO 3166, such as `NO`. */
  regionCode: string | null;
  /** ISO weekday: Monday is 1. */
  firstWeekday: number;
  uses24HourClock: boolean;
};

export type DatabaseFile = {
  /** Closes any open connection, then opens the file, creating it if needed. Runs no migration. */
  open: () => Database;
  /**
   * Closes any open connection and runs `populate` on a new, empty database, which then replaces
   * the file. The replaced file is moved aside. When `populate` throws, the file stays in use.
   */
  replace: (populate: (database: Database) => void) => Promise<void>;
  /** Deletes the files that `replace` moved aside or left unfinished. */
  deleteMovedFiles: () => Promise<void>;
};

export type PaperSize = 'A4' | 'Letter';
export type TextFileType = 'csv' | 'ics' | 'json';

export type PickedFile = { byteCount: number; readText: () => Promise<string> };

/** The share functions resolve the same way whether the user shares or cancels. */
export type FileService = {
  sharePdf: (file: { fileName: string; html: string; paperSize: PaperSize }) => Promise<void>;
  shareText: (file: { fileName: string; text: string; fileType: TextFileType }) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the cached copies of shared and picked files. */
  deleteCachedFiles: () => Promise<void>;
};

export type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
};

export type HapticType = 'selection' | 'success' | 'error';

export type TimePickerProps = {
  label: string;
  value: LocalTime;
  uses24HourClock: boolean;
  colorScheme: ColorScheme;
  onChange: (time: LocalTime) => void;
  /** The app's own button, for a platform whose picker is a dialog. */
  renderTrigger: (onPress: () => void) => React.ReactNode;
};

export type SystemBarsProps = {
  /** The user's choice, or null to follow the device. */
  preferredColorScheme: ColorScheme | null;
  colorScheme: ColorScheme;
  backgroundColor: string;
};

/** Everything that differs between the phone, the preview and the tests. */
export type Services = {
  databaseFile: DatabaseFile;
  files: FileService;
  getTimestamp: () => Timestamp;
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  /** The device's text size setting. The default size is 1. */
  getFontScale: () => number;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  playHaptic: (type: HapticType) => void;
  hideSplashScreen: () => void;
  TimePicker: ComponentType<TimePickerProps>;
  /** Applies the theme to the status bar, the navigation bar and native dialogs. */
  SystemBars: ComponentType<SystemBarsProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
