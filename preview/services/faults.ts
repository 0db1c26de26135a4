import type { DatabaseFault } from './createSqlJsDatabaseFile';

/**
 * - `open`: opening the database throws.
 * - `write`: each INSERT, UPDATE and DELETE throws.
 * - `share`: printing, sharing and picking a file reject.
 * - `slowShare`: printing and sharing stay pending until the fault is switched off.
 * - `render`: reading the clock throws, which crashes each screen that shows today's date.
 */
export type Fault = DatabaseFault | 'share' | 'slowShare' | 'render';

export type HasFault = (fault: Fault) => boolean;

const POLL_INTERVAL_MS = 20;

export async function applyShareFaults(hasFault: HasFault): Promise<void> {
  while (hasFault('slowShare')) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  if (hasFault('share')) throw new Error('Injected share fault');
}

export function applyRenderFault(hasFault: HasFault): void {
  if (hasFault('render')) throw new Error('Injected render fault');
}
