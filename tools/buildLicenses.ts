import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const PROJECT_ROOT = path.join(__dirname, '..');
const LICENSE_DIRECTORY = path.join(PROJECT_ROOT, 'assets/licenses');

/** Joins hard-wrapped lines and drops rules, so that the text flows at any screen width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=]{4,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function readPackageLicense(packageName: string): string {
  const directory = path.join(PROJECT_ROOT, 'node_modules', packageName);
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e(\.\w+)?$/i.test(name));
  if (fileName) return readFileSync(path.join(directory, fileName), 'utf8');
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  return `Published under the ${license} licence.`;
}

/** Returns one section for each distinct licence text, headed by the packages that share it. */
function createLibrarySections() {
  const namesByText = new Map<string, string[]>();
  for (const name of Object.keys(dependencies)) {
    const text = readPackageLicense(name);
    namesByText.set(text, [...(namesByText.get(text) ?? []), name]);
  }
  return [...namesByText].map(([text, names]) => ({
    heading: names.join(', '),
    paragraphs: splitParagraphs(text),
  }));
}

const assetEntries = readdirSync(LICENSE_DIRECTORY).map((fileName) => [
  path.parse(fileName).name,
  [{ paragraphs: splitParagraphs(readFileSync(path.join(LICENSE_DIRECTORY, fileName), 'utf8')) }],
]);
const sectionsById = { ...Object.fromEntries(assetEntries), libraries: createLibrarySections() };
writeFileSync(
  path.join(PROJECT_ROOT, 'assets/content/licenses.json'),
  `${JSON.stringify(sectionsById, null, 2)}\n`,
);
