import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

export { expect };

/** Every test also fails on a console error or warning, and on a request to another origin. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, baseURL }, runTest, testInfo) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`Request to ${url}`);
    });
    await page.addInitScript(() => {
      if (!localStorage.simulatedDate) localStorage.simulatedDate = '2027-01-10';
      // Counted seeds deal the same cards in every run.
      let lastSeed = 0;
      crypto.getRandomValues = (array) => array.fill(++lastSeed);
    });

    await runTest(new PreviewApp(page, testInfo.project.name === 'screenshots'));

    expect(problems).toEqual([]);
  },
});
