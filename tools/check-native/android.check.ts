import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { DOMParser } from '@xmldom/xmldom';

import { prebuildProject } from './prebuildProject';

const RELEASE_ROOT = prebuildProject('android', 'release');
const DEVELOPMENT_ROOT = prebuildProject('android', 'development');
const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/cloverandkey`;

function readText(file: string, root = RELEASE_ROOT): string {
  return readFileSync(path.join(root, file), 'utf8');
}

function findElements(tagName: string, file = MANIFEST, root = RELEASE_ROOT) {
  const document = new DOMParser().parseFromString(readText(file, root), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

function listAttributes(tagName: string, attribute: string, file = MANIFEST) {
  return findElements(tagName, file).map((element) => element.getAttribute(attribute));
}

function readPermissions(root = RELEASE_ROOT, file = MANIFEST) {
  const permissions = { requested: [] as string[], removed: [] as string[] };
  for (const element of findElements('uses-permission', file, root)) {
    const name = String(element.getAttribute('android:name')).replace('android.permission.', '');
    permissions[element.getAttribute('tools:node') === 'remove' ? 'removed' : 'requested'].push(
      name,
    );
  }
  return permissions;
}

test('the Android release requests only the permissions that it uses', () => {
  assert.deepEqual(readPermissions().requested.sort(), [
    'CAMERA',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Android release removes network, microphone, overlay and media permissions', () => {
  assert.deepEqual(readPermissions().removed.sort(), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('the Android development variant can reach Metro', () => {
  assert.ok(readPermissions(DEVELOPMENT_ROOT).requested.includes('INTERNET'));
});

test('a release build of the development variant still removes INTERNET', () => {
  const releaseManifest = 'android/app/src/release/AndroidManifest.xml';
  assert.deepEqual(readPermissions(DEVELOPMENT_ROOT, releaseManifest).removed, ['INTERNET']);
});

test('Android backup and device transfer are off', () => {
  assert.deepEqual(listAttributes('application', 'android:allowBackup'), ['false']);
  assert.deepEqual(listAttributes('application', 'android:dataExtractionRules'), [
    '@xml/data_extraction_rules',
  ]);
  assert.match(
    readText(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`),
    /<device-transfer>\s*<exclude domain="root"/,
  );
});

test('expo-camera is built from source without ML Kit', () => {
  const { expo } = JSON.parse(readText('package.json'));
  assert.ok(expo.autolinking.android.buildFromSource.includes('expo-camera'));
  assert.match(
    readText('android/gradle.properties'),
    /^expo\.camera\.barcode-scanner-enabled=false$/m,
  );
});

test('Android has no update server', () => {
  assert.match(readText(MANIFEST), /"expo\.modules\.updates\.ENABLED" android:value="false"/);
  assert.doesNotMatch(readText(MANIFEST), /EXPO_UPDATE_URL/);
});

test('Android opens cloverkey links', () => {
  assert.ok(listAttributes('data', 'android:scheme').includes('cloverkey'));
});

test('the Android widget updates every 30 minutes', () => {
  const provider = `${MAIN_DIRECTORY}/res/xml/widgetprovider_dailydraw.xml`;
  assert.deepEqual(listAttributes('appwidget-provider', 'android:updatePeriodMillis', provider), [
    '1800000',
  ]);
});

test('the Android widget has its gallery preview and its font', () => {
  for (const file of [
    'res/drawable/dailydraw_preview.png',
    'assets/fonts/Figtree_600SemiBold.ttf',
  ]) {
    assert.ok(existsSync(path.join(RELEASE_ROOT, MAIN_DIRECTORY, file)), `${file} is missing.`);
  }
});

test('the widget and midnight receivers are declared and not exported', () => {
  assert.deepEqual(listAttributes('receiver', 'android:name').sort(), [
    '.widget.DailyDraw',
    'app.cloverandkey.widget.MidnightReceiver',
  ]);
  assert.deepEqual(listAttributes('receiver', 'android:exported'), ['false', 'false']);
});

test('the midnight alarm is set at launch and updates the declared widget', () => {
  assert.match(
    readText(`${PACKAGE_DIRECTORY}/MainApplication.kt`),
    /MidnightReceiver\.scheduleAlarm\(this\)/,
  );
  assert.match(
    readText(`${PACKAGE_DIRECTORY}/widget/MidnightReceiver.kt`),
    /requestWidgetUpdate\(context, "DailyDraw"\)/,
  );
});
