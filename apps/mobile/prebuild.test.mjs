import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const APP = fileURLToPath(new URL('.', import.meta.url));
const MODULES = join(APP, '../../node_modules');
const SOURCES = ['package.json', 'app.config.ts', 'react-native.config.js', 'assets', 'src/theme'];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RES = 'android/app/src/main/res';

const GOOGLE_FILES = {
  'google-services.json': '{"project_info":{"project_id":"dummy"},"client":[]}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
};

/** Writes both native projects in a temporary copy of the app, with no network and no SDK. */
function prebuild(t, { files = {}, settings = {} } = {}) {
  const cwd = mkdtempSync(join(tmpdir(), 'kids-store-prebuild-'));
  t.after(() => rmSync(cwd, { recursive: true }));
  for (const name of SOURCES) cpSync(join(APP, name), join(cwd, name), { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(cwd, name), text);
  symlinkSync(MODULES, join(cwd, 'node_modules'), 'junction');
  const inherited = { PATH: process.env.PATH, HOME: process.env.HOME };
  const env = { ...inherited, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const run = (script, ...args) =>
    execFileSync(process.execPath, [join(MODULES, script), ...args], {
      cwd,
      env,
      encoding: 'utf8',
    });
  run('expo/bin/cli', 'prebuild', '--no-install');

  const linking = (command, platform) =>
    JSON.parse(run('expo/bin/autolinking', command, '--platform', platform, '--json'));
  return {
    read: (path) => readFileSync(join(cwd, path), 'utf8'),
    extra: JSON.parse(run('expo/bin/cli', 'config', '--type', 'public', '--json')).extra,
    linked: (platform) => Object.keys(linking('react-native-config', platform).dependencies),
    expoModules: () => linking('resolve', 'android').modules.map((one) => one.packageName),
  };
}

const permissionsIn = (xml) =>
  [...xml.matchAll(/<uses-permission\s[^>]*?permission\.(\w+)"[^>]*>/g)].map(([tag, name]) => ({
    name,
    removed: tag.includes('tools:node="remove"'),
  }));

/** Gradle merges the manifests of the linked packages into the app's, less what the app removes. */
function androidPermissions(project) {
  const libraries = [...project.linked('android'), ...project.expoModules()]
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const all = [project.read(MANIFEST), ...libraries].flatMap(permissionsIn);
  const kept = all.filter(({ name }) => !all.some((other) => other.name === name && other.removed));
  return [...new Set(kept.map(({ name }) => name))].sort();
}

function assertPermissions(project) {
  assert.deepEqual(androidPermissions(project), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
  const plist = project.read('ios/KidsStore/Info.plist');
  assert.deepEqual(plist.match(/\w+UsageDescription/g), ['NSLocationWhenInUseUsageDescription']);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.doesNotMatch(project.read('ios/KidsStore/KidsStore.entitlements'), /aps-environment/);
}

const hasFirebase = (project, platform) =>
  project.linked(platform).includes('@react-native-firebase/crashlytics');

test('without the Google files, prebuild leaves Firebase and the map key out', (t) => {
  const project = prebuild(t);
  assertPermissions(project);
  assert.deepEqual([hasFirebase(project, 'ios'), hasFirebase(project, 'android')], [false, false]);
  assert.doesNotMatch(project.read('android/app/build.gradle'), /google-services|crashlytics/);
  assert.deepEqual(project.extra.hasFirebase, { ios: false, android: false });
  assert.equal(project.extra.hasMapsKey, false);

  for (const scheme of ['kidsstore', 'ru.kidsstore.app']) {
    assert.ok(project.read(MANIFEST).includes(`android:scheme="${scheme}"`));
    assert.ok(project.read('ios/KidsStore/Info.plist').includes(`<string>${scheme}</string>`));
  }
  const russian = project.read('ios/KidsStore/Supporting/ru.lproj/InfoPlist.strings');
  assert.match(russian, /Детский магазин[^]*ближайшие магазины/);
  assert.match(project.read(`${RES}/values-b+ru/strings.xml`), /Детский магазин/);
  assert.match(project.read(`${RES}/values/strings.xml`), /user_interface_style[^>]*>automatic/);
});

test('with the Google files and keys, prebuild wires them in and asks for nothing more', (t) => {
  const settings = { GOOGLE_MAPS_ANDROID_KEY: 'dummy-key', GOOGLE_IOS_CLIENT_ID: 'dummy-client' };
  const project = prebuild(t, { files: GOOGLE_FILES, settings });
  assertPermissions(project);
  assert.deepEqual([hasFirebase(project, 'ios'), hasFirebase(project, 'android')], [true, true]);
  assert.match(project.read('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  assert.match(project.read('ios/KidsStore/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  assert.match(project.read(MANIFEST), /geo\.API_KEY" android:value="dummy-key"/);
  assert.deepEqual(project.extra, {
    hasMapsKey: true,
    hasFirebase: { ios: true, android: true },
    googleClientIds: { ios: 'dummy-client' },
  });
});
