// Generates both native projects in a scratch folder, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { PALETTES } from '@/domain/palette';
import { soundFileName } from '@/domain/soundFiles';
import { BUILT_IN_SOUNDS } from '@/domain/sounds';

const GROUP = 'group.app.kettletime';
const CONTAINER = 'iCloud.app.kettletime';
const MANIFEST = 'src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

const USED_ON_ANDROID = [
  'ACCESS_NETWORK_STATE', // background refresh, and noticing a reconnection
  'MODIFY_AUDIO_SETTINGS', // the audio mode for a sound's preview
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // alerts outlive a restart
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK', // background refresh, the widget and the countdown
].map((name) => `android.permission.${name}`);

const root = path.join(__dirname, '..');
const scratch = fs.mkdtempSync(path.join(tmpdir(), 'kettletime-native-'));
const inScratch = (file: string) => path.join(scratch, file);
const read = (file: string) => fs.readFileSync(inScratch(file), 'utf8');
const readPlist = (file: string) => ({ ...plist.parse(read(`ios/${file}`)) });
const xcodeProject = 'ios/Kettletime.xcodeproj/project.pbxproj';

function assertHolds(file: string, ...texts: string[]) {
  for (const text of texts) {
    assert.ok(read(file).includes(text), `${file} lacks ${text}`);
  }
}

const run = (tool: string, ...args: string[]) =>
  execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${tool}`), ...args],
    {
      cwd: scratch,
      encoding: 'utf8',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );

const autolinking = (command: string, platform: string) =>
  JSON.parse(run('autolinking', command, '--platform', platform, '--json'));

function androidLibraries() {
  const modules: { projects: { sourceDir: string }[] }[] = autolinking(
    'resolve',
    'android',
  ).modules;
  const others: Record<
    string,
    { platforms: { android: { sourceDir: string } } }
  > = autolinking('react-native-config', 'android').dependencies;
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(others).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

async function permissionsIn(folder: string) {
  const file = path.join(folder, MANIFEST);
  if (!fs.existsSync(file)) return [];
  const { manifest } =
    await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $ }) => ({
    name: $['android:name'],
    removed: $['tools:node'] === 'remove',
  }));
}

before(() => {
  const inputs = ['package.json', 'app.config.js', 'react-native.config.js'];
  for (const name of [...inputs, 'assets', 'modules', 'plugins']) {
    fs.cpSync(path.join(root, name), inScratch(name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(root, 'node_modules'),
    inScratch('node_modules'),
    'junction',
  );
  run('cli', 'prebuild', '--no-install');
});

after(() => fs.rmSync(scratch, { recursive: true }));

test('the widget extension is built, embedded and offers every size', () => {
  assertHolds(
    xcodeProject,
    'com.apple.product-type.app-extension',
    'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    '"app.kettletime.widgets"',
  );
  const target = 'ios/ExpoWidgetsTarget';
  assertHolds(`${target}/index.swift`, 'HomeWidget()', 'LockWidget()');
  assertHolds(`${target}/HomeWidget.swift`, '[.systemSmall, .systemMedium]');
  assertHolds(
    `${target}/LockWidget.swift`,
    '[.accessoryCircular, .accessoryRectangular, .accessoryInline]',
  );
});

test('the app and its widgets share one app group', () => {
  for (const target of ['Kettletime', 'ExpoWidgetsTarget']) {
    const entitlements = readPlist(`${target}/${target}.entitlements`);
    const info = readPlist(`${target}/Info.plist`);
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [
      GROUP,
    ]);
    assert.equal(info.ExpoWidgetsAppGroupIdentifier, GROUP);
  }
});

test('Live Activities are on, without push', () => {
  const info = readPlist('Kettletime/Info.plist');
  assert.equal(info.NSSupportsLiveActivities, true);
  assert.equal(info.ExpoWidgets_EnablePushNotifications, false);
  assertHolds('ios/ExpoWidgetsTarget/index.swift', 'WidgetLiveActivity()');
});

test('iOS is entitled to iCloud, time-sensitive alerts, the app group and no more', () => {
  assert.deepEqual(readPlist('Kettletime/Kettletime.entitlements'), {
    'com.apple.developer.icloud-container-environment': 'Production',
    'com.apple.developer.icloud-container-identifiers': [CONTAINER],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': [CONTAINER],
    'com.apple.developer.ubiquity-kvstore-identifier':
      '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': [GROUP],
  });
});

test('shifts are in backups, and the iCloud folder shows on a Mac', () => {
  const info = readPlist('Kettletime/Info.plist');
  const container = info.NSUbiquitousContainers[CONTAINER];
  assert.equal(container.NSUbiquitousContainerIsDocumentScopePublic, true);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
});

test('every built-in sound is in both apps', () => {
  const files = BUILT_IN_SOUNDS.map(soundFileName);
  for (const folder of ['ios/Kettletime', `${RESOURCES}/raw`]) {
    const found = fs
      .readdirSync(inScratch(folder))
      .filter((name) => name.endsWith('.wav'));
    assert.deepEqual(found.sort(), files.sort());
  }
  assertHolds(xcodeProject, ...files.map((file) => `${file} in Resources`));
});

test('iOS asks for no permission or background mode that the app does not use', () => {
  const info = readPlist('Kettletime/Info.plist');
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocalNetworkUsageDescription'],
  );
  // That one lets a development build find Metro.
  assertHolds(xcodeProject, 'Strip Local Network Keys for Release');
});

test('Android, with its libraries merged in, asks for just what the app uses', async () => {
  const own = await permissionsIn(inScratch('android/app'));
  const merged = await Promise.all(androidLibraries().map(permissionsIn));
  const asked = new Set([...own, ...merged.flat()].map(({ name }) => name));
  for (const { name, removed } of own) if (removed) asked.delete(name);
  assert.deepEqual([...asked].sort(), USED_ON_ANDROID);
});

test('only expo-notifications handles notifications on iOS', () => {
  const { dependencies } = autolinking('react-native-config', 'ios');
  assert.ok(dependencies['react-native-cloud-storage']);
  assert.equal(dependencies['react-native-notify-kit'], undefined);
});

test("Android has the widget and the countdown's icon", () => {
  assertHolds(
    `android/app/${MANIFEST}`,
    '".widget.ShiftWidget"',
    '@drawable/notification_icon',
  );
  assertHolds(
    `${RESOURCES}/xml/widgetprovider_shiftwidget.xml`,
    'updatePeriodMillis="1800000"',
  );
});

test('both apps open kettletime:// links', () => {
  const [links] = readPlist('Kettletime/Info.plist').CFBundleURLTypes;
  assert.ok(links.CFBundleURLSchemes.includes('kettletime'));
  assertHolds(`android/app/${MANIFEST}`, 'android:scheme="kettletime"');
});

test("the splash screen and icon have the palette's colours", () => {
  const { light, dark } = PALETTES;
  assertHolds(
    `${RESOURCES}/values/colors.xml`,
    `splashscreen_background">${light.page}`,
    `iconBackground">${light.accent.fill}`,
  );
  assertHolds(
    `${RESOURCES}/values-night/colors.xml`,
    `splashscreen_background">${dark.page}`,
  );
});
