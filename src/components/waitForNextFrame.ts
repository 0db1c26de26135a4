/**
 * Resolves once a state change made just before the call has been drawn. Synchronous work that
 * starts earlier would block the thread before its spinner appears. The first callback runs before
 * that frame is drawn, hence the second.
 */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}
