import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { runExpo } from '../../scripts/lib/expoCli.js';
import { PROJECT_ROOT } from '../../scripts/lib/paths.js';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/MapBasedNewsReader';

// Prebuild writes into the project and edits its package.json, so it gets a copy.
const scratch = mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
const read = (file) => readFileSync(path.join(scratch, file), 'utf8');
const readManifest = () =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(read(`${ANDROID}/AndroidManifest.xml`))
    .manifest;

/** The names of the permissions that the manifest strips from the merged app, or of those that it asks for. */
const permissions = ({ removed }) =>
  readManifest()
    ['uses-permission'].filter((entry) => (entry['tools:node'] === 'remove') === removed)
    .map((entry) => entry['android:name'].replace('android.permission.', ''))
    .sort();

before(async () => {
  for (const name of ['package.json', 'app.config.js', 'assets']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(scratch, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: scratch });
});
after(() => rmSync(scratch, { recursive: true, force: true }));

test('Android asks only for what refresh and alerts need', () => {
  assert.deepEqual(permissions({ removed: false }), ['INTERNET', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK']);
});

test("Android strips the location permissions that Mapbox's library adds", () => {
  assert.deepEqual(
    permissions({ removed: true }).filter((name) => name.includes('LOCATION')),
    ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
  );
});

test('iOS runs in the background only to fetch', () => {
  assert.match(read(`${IOS}/Info.plist`), /UIBackgroundModes<\/key>\s*<array>\s*<string>fetch<\/string>\s*<\/array>/);
});

test('iOS asks for no location, Face ID or push', () => {
  assert.doesNotMatch(read(`${IOS}/Info.plist`), /NSLocation|NSFaceID/);
  assert.doesNotMatch(read(`${IOS}/MapBasedNewsReader.entitlements`), /aps-environment/);
});

test('neither platform asks a server for updates', () => {
  assert.match(read(`${ANDROID}/AndroidManifest.xml`), /updates\.ENABLED" android:value="false"/);
  assert.match(read(`${IOS}/Supporting/Expo.plist`), /EXUpdatesEnabled<\/key>\s*<false\/>/);
});

test('the home screen name is in English and Chinese', () => {
  assert.match(read(`${ANDROID}/res/values/strings.xml`), /"app_name">Map News</);
  assert.match(read(`${ANDROID}/res/values-b+zh+Hans/strings.xml`), /"app_name">"地图新闻"</);
  assert.match(read(`${IOS}/Info.plist`), /CFBundleDisplayName<\/key>\s*<string>Map News</);
  assert.match(read(`${IOS}/Supporting/zh-Hans.lproj/InfoPlist.strings`), /CFBundleDisplayName"? = "地图新闻"/);
});

test('the icons are in place, and the splash follows light and dark', () => {
  for (const file of [
    `${ANDROID}/res/mipmap-xxhdpi/ic_launcher_monochrome.webp`,
    `${ANDROID}/res/drawable-xxhdpi/notification_icon.png`,
    `${ANDROID}/res/drawable-night-xxhdpi/splashscreen_logo.png`,
    `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
  ]) {
    assert.ok(existsSync(path.join(scratch, file)), file);
  }
  assert.match(read(`${ANDROID}/res/values-night/colors.xml`), /"splashscreen_background">#000000</);
  assert.match(read(`${IOS}/Info.plist`), /UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
});
