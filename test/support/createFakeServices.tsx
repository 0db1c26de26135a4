import { TextInput } from 'react-native';
import initSqlJs from 'sql.js';
import { SCENARIO_TODAY, type Scenario } from '../../preview/scenarios/builders';
import { createScenarioBytes } from '../../preview/scenarios/createScenarioBytes';
import { getScenario, type ScenarioName } from '../../preview/scenarios/scenarios';
import { createSqlJsDatabaseFile } from '../../preview/services/createSqlJsDatabaseFile';
import {
  DEFAULT_LOCALE_TAG,
  DEVICE_LOCALES,
  type LocaleTag,
} from '../../preview/services/deviceLocales';
import { applyRenderFault, applyShareFaults, type Fault } from '../../preview/services/faults';
import { toFixedTimestamp } from '../../preview/services/toFixedTimestamp';
import type {
  ConfirmationRequest,
  FileService,
  HapticType,
  PickedFile,
  Services,
  SystemBarsProps,
  TimePickerProps,
} from '../../src/services';

/** The state behind the fake services. A test may assign any field at any time. */
export type FakeDevice = {
  /** `YYYY-MM-DD`, which means 09:00, or `YYYY-MM-DDTHH:mm`. */
  now: string;
  locale: LocaleTag;
  faults: Fault[];
  /** What the file picker returns; null is a cancel. */
  pickedFile: PickedFile | null;
  sharedPdfs: Parameters<FileService['sharePdf']>[0][];
  sharedTexts: Parameters<FileService['shareText']>[0][];
  cacheDeletionCount: number;
  haptics: HapticType[];
  isSplashScreenVisible: boolean;
  systemBars: SystemBarsProps | null;
  openConfirmation: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
};

export type FakeServicesOptions = Partial<
  Pick<FakeDevice, 'now' | 'locale' | 'faults' | 'pickedFile'>
> & { scenario?: ScenarioName | Scenario };

export function createPickedFile(text: string, byteCount = Buffer.byteLength(text)): PickedFile {
  return { byteCount, readText: async () => text };
}

function FakeTimePicker({ label, value, onChange, renderTrigger }: TimePickerProps) {
  return (
    <>
      {renderTrigger(() => {})}
      <TextInput testID={`time-picker:${label}`} value={value} onChangeText={onChange} />
    </>
  );
}

export async function createFakeServices(options: FakeServicesOptions = {}) {
  const { scenario: scenarioOption = 'empty', ...deviceOptions } = options;
  const device: FakeDevice = {
    now: SCENARIO_TODAY,
    locale: DEFAULT_LOCALE_TAG,
    faults: [],
    pickedFile: null,
    sharedPdfs: [],
    sharedTexts: [],
    cacheDeletionCount: 0,
    haptics: [],
    isSplashScreenVisible: true,
    systemBars: null,
    openConfirmation: null,
    ...deviceOptions,
  };
  const hasFault = (fault: Fault) => device.faults.includes(fault);
  const sqlJs = await initSqlJs();
  const scenario = getScenario(scenarioOption);
  const initialBytes = scenario ? createScenarioBytes(sqlJs, scenario) : undefined;
  let idCount = 0;

  const services = {
    databaseFile: createSqlJsDatabaseFile({ sqlJs, initialBytes, hasFault }),
    files: {
      sharePdf: async (file) => {
        await applyShareFaults(hasFault);
        device.sharedPdfs.push(file);
      },
      shareText: async (file) => {
        await applyShareFaults(hasFault);
        device.sharedTexts.push(file);
      },
      pickFile: async () => {
        await applyShareFaults(hasFault);
        return device.pickedFile;
      },
      deleteCachedFiles: async () => {
        device.cacheDeletionCount += 1;
      },
    },
    getTimestamp: () => {
      applyRenderFault(hasFault);
      return toFixedTimestamp(device.now);
    },
    createId: () => `id-${String(++idCount).padStart(6, '0')}`,
    getDeviceLocale: () => DEVICE_LOCALES[device.locale],
    getFontScale: () => 1,
    requestConfirmation: (request) =>
      new Promise((resolve) => {
        device.openConfirmation = { ...request, resolve };
      }),
    playHaptic: (type) => {
      device.haptics.push(type);
    },
    hideSplashScreen: () => {
      device.isSplashScreenVisible = false;
    },
    TimePicker: FakeTimePicker,
    SystemBars: (props) => {
      device.systemBars = props;
      return null;
    },
  } satisfies Services;

  return { services, device };
}
