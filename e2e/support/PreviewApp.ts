import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import initSqlJs from 'sql.js';
import { SCENARIO_TODAY, type Scenario } from '../../preview/scenarios/builders';
import { createScenarioBytes } from '../../preview/scenarios/createScenarioBytes';
import { LONG_NAMES, renameFamily } from '../../preview/scenarios/names';
import type { ScenarioName } from '../../preview/scenarios/scenarios';
import { DATABASE_STORAGE_KEY } from '../../preview/services/browserStorage';
import type { LocaleTag } from '../../preview/services/deviceLocales';
import type { Fault } from '../../preview/services/faults';
import type { DocumentType } from '../../src/features/export/exportSettings';
import type { Localization } from '../../src/i18n/createLocalization';
import { createPickerSteps, type PickerSteps } from '../../test/support/createPickerSteps';
import { captureScreen, type CaptureOptions } from './captureScreen';
import { createPageDriver } from './createPageDriver';

const LAUNCH_TIMEOUT_MS = 60_000;

type Settings = {
  localeTag: LocaleTag;
  hasLongNames: boolean;
  localization: Localization;
};

type LaunchOptions = {
  /** `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. An empty string selects the browser's clock. */
  now?: string;
  faults?: Fault[];
};

export type SharedFile = { fileName: string; text: string };

/** The user's steps in the preview, in the language of the running variant. */
export class PreviewApp {
  /** Steps for the fields that open a sheet: `pickDate`, `pickNightRange` and so on. */
  readonly pickers: PickerSteps;

  constructor(
    private readonly page: Page,
    private readonly settings: Settings,
  ) {
    this.pickers = createPickerSteps(createPageDriver(page), settings.localization);
  }

  async launch(scenario: ScenarioName | Scenario, options: LaunchOptions = {}) {
    const { now = SCENARIO_TODAY, faults = [] } = options;
    const { localeTag, hasLongNames } = this.settings;
    const parameters = new URLSearchParams({ locale: localeTag, now, faults: faults.join(',') });
    const { fontScale } = test.info().project.metadata;
    if (fontScale) parameters.set('fontScale', String(fontScale));
    if (typeof scenario === 'string') {
      parameters.set('scenario', scenario);
      if (hasLongNames && scenario !== 'specialNames') parameters.set('names', 'long');
    } else {
      await this.storeScenario(hasLongNames ? renameFamily(scenario, LONG_NAMES) : scenario);
    }
    await this.page.goto(`/?${parameters}`);
    await this.waitForLaunch();
  }

  async relaunch() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Replaces the active faults, without a reload. */
  async setFaults(faults: Fault[]) {
    const url = new URL(this.page.url());
    url.searchParams.set('faults', faults.join(','));
    await this.page.evaluate((href) => history.replaceState(history.state, '', href), url.href);
  }

  /** Writes `screenshots/<variant>/<name>.png`, and checks for overflow and with axe. */
  async capture(name: string, options?: CaptureOptions) {
    await captureScreen(this.page, name, options);
  }

  /** A string `name` matches the whole label. */
  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Presses the button whose label starts with `<title>, `. */
  async pressRow(title: string) {
    await this.pressButton(new RegExp(`^${title}, `));
  }

  /** From any tab. `title` is that of a row in Settings. */
  async openSetting(title: string) {
    await this.openTab('settings');
    await this.pressRow(title);
  }

  async openTab(tab: 'calendar' | 'deviations' | 'notes' | 'settings') {
    const name = this.settings.localization.t(`common.tabs.${tab}`);
    await this.page.getByRole('tab', { name }).click();
  }

  /** On the Export screen. */
  async selectDocument(documentType: DocumentType) {
    const name = this.settings.localization.t(`exporting.documents.${documentType}.name`);
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  /** `time` is `HH:mm`. */
  async pickTime(label: string, time: string) {
    const { t } = this.settings.localization;
    const trigger = this.page.getByRole('button', { name: `${label}, ` }).last();
    // The first press on an empty field gives it a time, and the next opens the picker.
    if ((await trigger.textContent()) === t('common.notSet')) await trigger.click();
    await trigger.click();
    await this.getDialog().getByLabel(label).fill(time);
    await this.answerConfirmation(true);
  }

  getDialog() {
    return this.page.getByRole('alertdialog');
  }

  async answerConfirmation(isConfirmed: boolean) {
    await this.getDialog()
      .locator(`button[value=${isConfirmed ? 'confirm' : 'cancel'}]`)
      .click();
    await expect(this.getDialog()).toHaveCount(0);
  }

  /** Runs `startSharing` and returns the file. A PDF arrives as `<fileName>.<paperSize>.html`. */
  async receiveSharedFile(startSharing: () => Promise<void>): Promise<SharedFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), startSharing()]);
    const text = await readFile(await download.path(), 'utf8');
    return { fileName: download.suggestedFilename(), text };
  }

  /** Runs `openPicker` and picks `file`. */
  async pickFile(openPicker: () => Promise<void>, { fileName, text }: SharedFile) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  private async storeScenario(scenario: Scenario) {
    const bytes = createScenarioBytes(await initSqlJs(), scenario);
    const entry = { key: DATABASE_STORAGE_KEY, value: Buffer.from(bytes).toString('base64') };
    // Any document of the preview's origin can write its storage; this one does not start the app.
    await this.page.goto('/preview.css');
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), entry);
  }

  private async waitForLaunch() {
    await expect(this.page.locator('#splash')).toHaveCount(0, { timeout: LAUNCH_TIMEOUT_MS });
  }
}
