import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const BLOCKING_IMPACTS = ['serious', 'critical'];
/** This rule is about a desktop keyboard's focus order, which a phone's scroll view lacks. */
const DESKTOP_ONLY_RULE = 'scrollable-region-focusable';
const LABEL_IN_NAME_RULE = 'label-content-name-mismatch';

function createAxe(page: Page) {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

/** WCAG 2.5.3 exempts symbolic text, such as an avatar's initial, but axe counts it as a label. */
async function checkLabelsWithoutDecorations(page: Page) {
  const style = await page.addStyleTag({ content: '[aria-hidden=true] * { visibility: hidden }' });
  const { violations } = await createAxe(page).withRules(LABEL_IN_NAME_RULE).analyze();
  await style.evaluate((element) => element.parentNode?.removeChild(element));
  return violations;
}

/** One line for each serious or critical axe rule that the screen breaks. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await createAxe(page).disableRules(DESKTOP_ONLY_RULE).analyze();
  const otherViolations = violations.filter(({ id }) => id !== LABEL_IN_NAME_RULE);
  const labelViolations =
    otherViolations.length < violations.length ? await checkLabelsWithoutDecorations(page) : [];

  return [...otherViolations, ...labelViolations]
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .map(
      ({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.failureSummary} ${nodes[0]?.html}`,
    );
}
