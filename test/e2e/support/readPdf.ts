import { execFileSync } from 'node:child_process';

import type { Page, TestInfo } from '@playwright/test';

const WORD_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">/g;

function runPoppler(command: string, ...parameters: string[]) {
  return execFileSync(command, parameters, { encoding: 'utf8', maxBuffer: 2 ** 26 });
}

/**
 * Prints `html` in Chromium and reads the PDF back with poppler. The PDF and a picture of it stay
 * in the test's output directory. `scale` changes the size of a CSS pixel on paper.
 */
export async function printAndReadPdf(page: Page, html: string, testInfo: TestInfo, scale = 1) {
  const path = testInfo.outputPath('reading.pdf');
  await page.setContent(html);
  await page.pdf({ path, preferCSSPageSize: true, scale });
  runPoppler('pdftoppm', '-png', '-r', '80', '-singlefile', path, testInfo.outputPath('reading'));

  const info = runPoppler('pdfinfo', path);
  const [width, height] = /Page size: +(\S+) x (\S+)/.exec(info).slice(1).map(Number);
  const words = [...runPoppler('pdftotext', '-bbox', path, '-').matchAll(WORD_PATTERN)];
  return {
    pageCount: Number(/Pages: +(\d+)/.exec(info)[1]),
    width: Math.round(width),
    height: Math.round(height),
    text: runPoppler('pdftotext', '-raw', path, '-').replace(/\s+/g, ' '),
    textRight: Math.max(...words.map((word) => Number(word[3]))),
    textBottom: Math.max(...words.map((word) => Number(word[4]))),
  };
}
