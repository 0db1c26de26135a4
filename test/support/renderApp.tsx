import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { Database } from '../../src/database/Database';
import { readAllData } from '../../src/database/readAllData';
import type { ConfirmationRequest } from '../../src/services';
import { createFakeServices, type FakeServicesOptions } from './createFakeServices';
import { advanceTwoFrames } from './userSteps';

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the whole app and resolves once its splash screen is hidden. */
export async function renderApp(options: FakeServicesOptions = {}) {
  const { services, device } = await createFakeServices(options);
  const openSpy = jest.spyOn(services.databaseFile, 'open');

  async function launchApp() {
    device.isSplashScreenVisible = true;
    await render(<App services={services} />);
    await waitFor(() => expect(device.isSplashScreenVisible).toBe(false), { interval: 5 });
  }

  /** The connection that the app opened last. */
  function getDatabase(): Database {
    const result = openSpy.mock.results.at(-1);
    if (result?.type !== 'return') throw new Error('The app has no open database');
    return result.value;
  }

  /** Waits for a confirmation dialog, answers it, and returns what it asked. */
  async function answerConfirmation(isConfirmed: boolean): Promise<ConfirmationRequest> {
    const { resolve, ...request } = await waitFor(() => {
      if (!device.openConfirmation) throw new Error('No confirmation dialog is open');
      return device.openConfirmation;
    });
    device.openConfirmation = null;
    await act(async () => resolve(isConfirmed));
    await advanceTwoFrames();
    return request;
  }

  await launchApp();

  return {
    device,
    services,
    getDatabase,
    readData: () => readAllData(getDatabase()),
    answerConfirmation,
    /** Ends the app and starts it again on the same database file. */
    relaunch: async () => {
      await screen.unmount();
      await launchApp();
    },
  };
}
