import { expect, test, type Page } from '@playwright/test';
import { listAccessibilityViolations } from './listAccessibilityViolations';
import { scaleText } from './scaleText';

export type CaptureOptions = {
  /** Makes the viewport tall enough for the screen's scrolling content. */
  isFullHeight?: boolean;
};

const MAX_FULL_HEIGHT = 4000;
const MAX_FRAME_COUNT = 6;

/** Runs in the page: the text and controls that the left or right edge of the screen cuts. */
function listOverflowingElements(): string[] {
  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  return [...document.querySelectorAll('[dir=auto], [role], button, input, textarea')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isCut = [0, innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
      return (
        isCut &&
        !element.closest('[aria-hidden=true], [inert]') &&
        !isInHorizontalScroller(element.parentElement)
      );
    })
    .map((element) => element.ariaLabel ?? element.textContent.slice(0, 60));
}

/** Runs in the page: the most content that a visible scroll view hides, in pixels. */
function measureHiddenHeight(): number {
  const hiddenHeights = [...document.querySelectorAll('div')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Some animations are driven from JavaScript, so only equal frames show that they have ended. */
async function waitForStableFrame(page: Page) {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const frame = await page.screenshot({ animations: 'disabled', type: 'jpeg', scale: 'css' });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('captureScreen needs a fixed viewport');

  await waitForStableFrame(page);
  const { fontScale } = test.info().project.metadata;
  if (fontScale) {
    await page.evaluate(scaleText, fontScale);
    await waitForStableFrame(page);
  }
  if (options.isFullHeight) {
    const height = viewport.height + (await page.evaluate(measureHiddenHeight));
    await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_FULL_HEIGHT) });
    await waitForStableFrame(page);
  }
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  await page.screenshot({ path, animations: 'disabled' });

  expect.soft(await page.evaluate(listOverflowingElements), `overflow in ${name}`).toEqual([]);
  expect.soft(await listAccessibilityViolations(page), `axe findings in ${name}`).toEqual([]);
  await page.setViewportSize(viewport);
}
