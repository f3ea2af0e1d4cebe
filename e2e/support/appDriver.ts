import { expect } from '@playwright/test';

/** Drives the preview by roles and labels. Screens below the top one are hidden and ignored. */
export function createAppDriver(page) {
  /** Searches the topmost sheet or dialog if one is open, and otherwise the screen. */
  const topLayer = page.locator('#root, [aria-modal="true"]').last();
  const getByRole = (role, name) => topLayer.getByRole(role, { name, exact: true });
  const getField = label => topLayer.getByLabel(label, { exact: true }).filter({ visible: true });
  const getText = text => page.getByText(text, { exact: true }).filter({ visible: true });
  const press = (name, role = 'button') => getByRole(role, name).click();

  return {
    page,
    getByRole,
    getField,
    getText,
    press,
    openTab: name => press(name, 'tab'),
    fillField: (label, text) => getField(label).fill(text),
    selectOption: (label, optionLabel) => getField(label).selectOption({ label: optionLabel }),
    waitForText: text => expect(getText(text).first()).toBeVisible(),
    setOnline: isOnline => page.context().setOffline(!isOnline),
    async pickDate(fieldName, date) {
      await press(fieldName);
      await getField('Date picker').fill(date);
      await press('Done');
    },
    /** Restarts the app. Like an installed app, it needs no network for its own files. */
    async restart() {
      await page.route(/app\.html|index\.bundle|\/fonts\//, async route => {
        const response = await fetch(route.request().url());
        await route.fulfill({
          contentType: response.headers.get('Content-Type'),
          body: Buffer.from(await response.arrayBuffer()),
        });
      });
      await page.reload();
    },
  };
}
