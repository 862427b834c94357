import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';

import { prebuildProject } from './prebuildProject';

const RELEASE_ROOT = prebuildProject('ios', 'release');
const DEVELOPMENT_ROOT = prebuildProject('ios', 'development');
const INFO_PLIST = 'ios/CloverKey/Info.plist';

function readText(file: string, root = RELEASE_ROOT): string {
  return readFileSync(path.join(root, file), 'utf8');
}

function readPlist(file: string, root = RELEASE_ROOT) {
  return plist.parse(readText(file, root));
}

test('iOS has only the camera and photo usage strings', () => {
  const usages = Object.entries(readPlist(INFO_PLIST)).filter(([key]) => /UsageDesc/.test(key));
  assert.deepEqual(Object.fromEntries(usages), {
    NSCameraUsageDescription: 'The camera photographs your own cards to make a deck on this phone.',
    NSPhotoLibraryUsageDescription: 'The photos you choose become the cards of your own deck.',
    NSPhotoLibraryAddUsageDescription:
      'Pictures of your readings are saved to your photos when you ask.',
  });
});

test('only the iOS development variant allows local networking, for Metro', () => {
  const release = readPlist(INFO_PLIST).NSAppTransportSecurity;
  const development = readPlist(INFO_PLIST, DEVELOPMENT_ROOT).NSAppTransportSecurity;
  assert.equal(release.NSAllowsArbitraryLoads, false);
  assert.equal(release.NSAllowsLocalNetworking, false);
  assert.equal(development.NSAllowsLocalNetworking, true);
});

test('iOS opens cloverkey links', () => {
  assert.ok(readPlist(INFO_PLIST).CFBundleURLTypes[0].CFBundleURLSchemes.includes('cloverkey'));
});

test('iOS allows landscape, for the board', () => {
  const orientations = readPlist(INFO_PLIST).UISupportedInterfaceOrientations;
  assert.ok(orientations.includes('UIInterfaceOrientationLandscapeLeft'));
});

test('iOS has no update server', () => {
  const expoPlist = readPlist('ios/CloverKey/Supporting/Expo.plist');
  assert.equal(expoPlist.EXUpdatesEnabled, false);
  assert.equal(expoPlist.EXUpdatesURL, undefined);
});

test('the app and the widget have the same deployment target', () => {
  const project = readText('ios/CloverKey.xcodeproj/project.pbxproj');
  assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.cloverandkey\.widget/);
  assert.deepEqual(
    new Set(project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g)),
    new Set(['16.4']),
  );
});

const TARGETS = [
  {
    name: 'app',
    entitlements: 'ios/CloverKey/CloverKey.entitlements',
    privacyManifest: 'ios/CloverKey/PrivacyInfo.xcprivacy',
  },
  {
    name: 'widget',
    entitlements: 'ios/.targets/DailyDrawWidget/generated.entitlements',
    privacyManifest: 'targets/widget/PrivacyInfo.xcprivacy',
  },
];

for (const { name, entitlements, privacyManifest } of TARGETS) {
  test(`the App Group is the only entitlement of the ${name}`, () => {
    assert.deepEqual(Object.entries(readPlist(entitlements)), [
      ['com.apple.security.application-groups', ['group.app.cloverandkey']],
    ]);
  });

  test(`the privacy manifest of the ${name} declares no collection or tracking`, () => {
    const manifest = readPlist(privacyManifest);
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  });

  test(`the privacy manifest of the ${name} gives the reason for App Group defaults`, () => {
    assert.match(readText(privacyManifest), /<string>1C8F\.1<\/string>/);
  });
}
