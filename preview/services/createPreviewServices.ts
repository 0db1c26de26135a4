import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Timestamp } from '../../src/domain/dates/types';
import { getCurrentTimestamp } from '../../src/platform/getCurrentTimestamp';
import type { DatabaseFile, DeviceLocale, Services } from '../../src/services';
import { SCENARIO_TODAY } from '../scenarios/builders';
import { createScenarioBytes } from '../scenarios/createScenarioBytes';
import { LONG_NAMES, renameFamily } from '../scenarios/names';
import { getScenario, SCENARIO_NAMES } from '../scenarios/scenarios';
import { readStoredDatabase, writeStoredDatabase } from './browserStorage';
import { createSqlJsDatabaseFile } from './createSqlJsDatabaseFile';
import { DEFAULT_LOCALE_TAG, DEVICE_LOCALES, LOCALE_TAGS } from './deviceLocales';
import { applyRenderFault } from './faults';
import { previewFiles } from './previewFiles';
import { PreviewSystemBars } from './PreviewSystemBars';
import { PreviewTimePicker } from './PreviewTimePicker';
import { showDialog } from './showDialog';
import { toFixedTimestamp } from './toFixedTimestamp';
import { getUrlChoice, getUrlParameter, hasUrlFault, setUrlParameters } from './urlParameters';

/** Stores the URL's scenario, then removes it from the URL so that a reload keeps later edits. */
function applyUrlScenario(sqlJs: SqlJsStatic): void {
  const scenarioName = getUrlChoice('scenario', SCENARIO_NAMES);
  if (!scenarioName) return;
  let scenario = getScenario(scenarioName);
  if (scenario && getUrlChoice('names', ['long'])) scenario = renameFamily(scenario, LONG_NAMES);
  writeStoredDatabase(scenario ? createScenarioBytes(sqlJs, scenario) : undefined);
  setUrlParameters({ scenario: null, names: null, now: getUrlParameter('now') ?? SCENARIO_TODAY });
}

function createStoredDatabaseFile(sqlJs: SqlJsStatic): DatabaseFile {
  let isSaveScheduled = false;
  const databaseFile = createSqlJsDatabaseFile({
    sqlJs,
    initialBytes: readStoredDatabase(),
    hasFault: hasUrlFault,
    onChange: () => {
      if (isSaveScheduled) return;
      isSaveScheduled = true;
      // Transactions are synchronous, so the current one has ended when a microtask runs.
      queueMicrotask(() => {
        isSaveScheduled = false;
        writeStoredDatabase(databaseFile.exportBytes());
      });
    },
  });
  return databaseFile;
}

function getTimestamp(): Timestamp {
  applyRenderFault(hasUrlFault);
  const fixedDateTime = getUrlParameter('now');
  return fixedDateTime ? toFixedTimestamp(fixedDateTime) : getCurrentTimestamp();
}

function getDeviceLocale(): DeviceLocale {
  const browserTag = LOCALE_TAGS.find((tag) => tag === navigator.language);
  return DEVICE_LOCALES[getUrlChoice('locale', LOCALE_TAGS) ?? browserTag ?? DEFAULT_LOCALE_TAG];
}

export async function createPreviewServices(): Promise<Services> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  applyUrlScenario(sqlJs);
  return {
    databaseFile: createStoredDatabaseFile(sqlJs),
    files: previewFiles,
    getTimestamp,
    createId: () => crypto.randomUUID(),
    getDeviceLocale,
    getFontScale: () => Number(getUrlParameter('fontScale') ?? 1),
    requestConfirmation: showDialog,
    playHaptic: () => {},
    hideSplashScreen: () => document.getElementById('splash')?.remove(),
    TimePicker: PreviewTimePicker,
    SystemBars: PreviewSystemBars,
  };
}
