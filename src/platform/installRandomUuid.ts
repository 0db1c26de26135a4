import { randomUUID } from 'expo-crypto';

/** ical-generator calls `crypto.randomUUID`, and Hermes has no global `crypto`. */
export function installRandomUuid(): void {
  if (!globalThis.crypto) Object.assign(globalThis, { crypto: { randomUUID } });
}
