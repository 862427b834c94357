import type { Page } from '@playwright/test';

import { storeFixtures, type Fixtures } from '@test/support/storeFixtures';

import type { Fault } from '../../../dev/faults';
import { assertAccessible, saveScreenshots, waitForStillScreen } from './inspectScreen';

export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly savesScreenshots: boolean,
  ) {}

  /** Stores `fixtures`, with the first-run tour completed, then starts the app at `path`. */
  async open(path = '/', fixtures: Fixtures = {}) {
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'previewServices' in window);
    const records = { ...fixtures, settings: { tourCompleted: true, ...fixtures.settings } };
    await this.page.evaluate(
      `(${storeFixtures})(previewServices.database, ${JSON.stringify(records)})`,
    );
    await this.page.goto(path);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  /** Finds visible text, which excludes the screens further down the stack. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  setFault(fault: Fault, isEnabled = true) {
    return this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [`fault:${fault}`, String(isEnabled)],
    );
  }

  /** Checks the current screen with axe, or photographs it under `npm run screenshots`. */
  async inspectScreen(name: string) {
    await waitForStillScreen(this.page);
    if (this.savesScreenshots) await saveScreenshots(this.page, name);
    else await assertAccessible(this.page, name);
  }
}
