import type { Page } from '@playwright/test';
import type { PickerDriver } from '../../test/support/createPickerSteps';

export function createPageDriver(page: Page): PickerDriver {
  const sheet = page.locator('[aria-modal=true]').last();
  return {
    openField: async (label) => {
      await page
        .getByRole('button')
        .and(page.locator(`[aria-label^=${JSON.stringify(`${label}, `)}]`))
        .last()
        .click();
      await sheet.waitFor();
    },
    listLabels: (role) =>
      sheet
        .getByRole(role)
        .evaluateAll((controls) => controls.map(({ ariaLabel }) => ariaLabel ?? '')),
    pressControl: (role, name) => sheet.getByRole(role, { name, exact: true }).click(),
  };
}
