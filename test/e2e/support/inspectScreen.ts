import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};
/** SCREENSHOT_DEVICES=phone,small limits the sizes. */
const deviceNames = process.env.SCREENSHOT_DEVICES?.split(',') ?? Object.keys(DEVICES);

/** Waits until the images have loaded and the DOM has not changed for 250 ms. */
export function waitForStillScreen(page: Page) {
  return page.evaluate(async () => {
    let previousMarkup;
    while (previousMarkup !== document.body.innerHTML) {
      previousMarkup = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 250));
      await new Promise(requestAnimationFrame);
    }
    const images = [...document.images].filter((image) => image.checkVisibility());
    for (const image of images) image.loading = 'eager';
    await Promise.allSettled(images.map((image) => image.decode()));
  });
}

export async function assertAccessible(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect(findings, `axe findings on ${screenName}`).toEqual([]);
}

/** Writes screenshots/<device>/<screenName>-<light|dark>.png, in the page's current orientation. */
export async function saveScreenshots(page: Page, screenName: string) {
  const originalViewport = page.viewportSize();
  const isLandscape = originalViewport.width > originalViewport.height;
  const session = await page.context().newCDPSession(page);

  for (const deviceName of deviceNames) {
    const { width, height, insets } = DEVICES[deviceName];
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isLandscape ? { left: insets.top, right: insets.top, bottom: 21 } : insets,
    });
    await page.setViewportSize(isLandscape ? { width: height, height: width } : { width, height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStillScreen(page);
      await page.screenshot({ path: `screenshots/${deviceName}/${screenName}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(originalViewport);
  await waitForStillScreen(page);
}
