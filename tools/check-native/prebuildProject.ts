import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './project';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'src/constants/application.json',
  'assets',
  'plugins',
  'targets',
];

/** Generates the native project in a temporary copy of the app, and returns the copy's root. */
export function prebuildProject(platform: 'ios' | 'android', variant: 'release' | 'development') {
  const root = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(root, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(root, 'node_modules'));
  runExpo(['prebuild', '--no-install', '--platform', platform], root, { APP_VARIANT: variant });
  return root;
}
