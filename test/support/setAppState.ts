import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** React Native's Jest mock of AppState records its listeners, but has no way to call them. */
export async function setAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeListeners = calls
    .filter(([type], index) => type === 'change' && !results[index]?.value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  await act(async () => activeListeners.forEach((listener) => listener(state)));
}
