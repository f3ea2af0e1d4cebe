import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { runWithFontScale } from './largeText';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Sheets and toasts are animated in JavaScript, which Playwright cannot skip. */
const ANIMATION_TIMEOUT_MS = 350;

/** The web renderer takes the role off a modal while another covers it. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

const PHONES = [
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

/** Android's largest text size setting, and the largest scale that the app allows. */
const LARGE_FONT_SCALE = 2;

const sessionsByPage = new WeakMap();

async function emulatePhone(page, { viewport, insets }) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, await page.context().newCDPSession(page));
  }
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

async function findSeriousViolations(page) {
  // A phone scrolls by touch, so the rule about keyboard focus in scroll views does not apply.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .disableRules('scrollable-region-focusable')
    .exclude(COVERED_MODAL_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`),
    );
}

function saveScreenshot(page, variant, name) {
  const directory = `${page.viewportSize().width}-${variant}`;
  return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directory, `${name}.png`) });
}

/**
 * Saves the current screen at each size, light and dark, and at the smallest size with large text.
 * Also checks its accessibility.
 */
export async function captureScreen({ page }, name) {
  await page.mouse.move(0, 0);
  for (const phone of PHONES) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        'new Promise(resolve => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })))',
      );
      await saveScreenshot(page, colorScheme, name);
      if (phone === PHONES.at(-1)) {
        expect.soft(await findSeriousViolations(page), `${name} (${colorScheme})`).toEqual([]);
      }
    }
    if (phone === PHONES[0]) {
      await runWithFontScale(page, LARGE_FONT_SCALE, () =>
        saveScreenshot(page, 'large-text', name),
      );
    }
  }
}
