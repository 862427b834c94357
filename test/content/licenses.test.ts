import { readdirSync, readFileSync } from 'node:fs';

import { findLicense } from '@/content/licenses';
import { aboutStrings } from '@/strings/about';

const LICENSE_IDS = readdirSync('assets/licenses').map((fileName) => fileName.replace('.txt', ''));

test.each(LICENSE_IDS)('the app ships every word of the %s licence', (licenseId) => {
  const sourceText = readFileSync(`assets/licenses/${licenseId}.txt`, 'utf8');

  const shippedText = findLicense(licenseId)[0].paragraphs.join(' ');

  expect(shippedText.match(/\w+/g)).toEqual(sourceText.match(/\w+/g));
});

test('every licence has a credit', () => {
  const creditedIds = aboutStrings.creditList.map(({ licenseId }) => licenseId);

  expect(creditedIds.sort()).toEqual([...LICENSE_IDS, 'libraries'].sort());
});
