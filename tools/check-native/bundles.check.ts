import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './project';

const MEGABYTE = 1_000_000;
const MAX_BUNDLE_SIZE = 7 * MEGABYTE;
const MAX_ASSETS_SIZE = 15 * MEGABYTE;
/** The Hermes compiler ships no Linux Arm binary, so there the minified JavaScript is checked. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const OUTPUT_DIRECTORY = createTemporaryDirectory();
const bytecodeFlags = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
runExpo(
  ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags],
  PROJECT_ROOT,
);

function readJson(file: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function getTotalSize(files: string[]): number {
  const sizes = [...new Set(files)].map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return sizes.reduce((sum, size) => sum + size, 0);
}

function formatSize(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

for (const platform of ['ios', 'android']) {
  const { bundle, assets }: PlatformFiles = readJson('metadata.json').fileMetadata[platform];

  test(`the ${platform} bundle has the app and nothing from dev/ or test/`, () => {
    const sources: string[] = readJson(`${bundle}.map`).sources;
    assert.ok(sources.includes('/src/App.tsx'), 'Source paths must start at the project root.');
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test)\//.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle is at most ${formatSize(MAX_BUNDLE_SIZE)}`, (context) => {
    const size = getTotalSize([bundle]);
    const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
    context.diagnostic(`${platform} bundle: ${formatSize(size)} of ${format}`);
    assert.ok(size <= MAX_BUNDLE_SIZE, `The bundle is ${formatSize(size)}.`);
  });

  test(`the ${platform} assets are at most ${formatSize(MAX_ASSETS_SIZE)}`, (context) => {
    const size = getTotalSize(assets.map((asset) => asset.path));
    context.diagnostic(`${platform} assets: ${formatSize(size)}`);
    assert.ok(size <= MAX_ASSETS_SIZE, `The assets are ${formatSize(size)}.`);
  });
}
