export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI off the network. */
export const OFFLINE_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
