import { execSync } from 'node:child_process';

/** Returns `CHROMIUM_PATH`, or the system's Chromium. Playwright's own download is never used. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return execSync('command -v chromium || command -v chromium-browser', {
    encoding: 'utf8',
  }).trim();
}
