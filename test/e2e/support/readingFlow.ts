import type { Page } from '@playwright/test';

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Returns the accessible names of the board's cards, such as "Position 1, Book, Subject". */
export async function getBoardCardNames(page: Page, pattern = /^Position \d+, /) {
  const cards = page.getByRole('button', { name: pattern });
  await cards.first().waitFor();
  return cards.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}
