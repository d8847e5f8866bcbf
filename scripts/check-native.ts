// Holds the phone builds to what can be checked without a phone or an SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.ts';

const MOBILE = join(ROOT, 'apps/mobile');
const read = (path: string): string => readFileSync(join(MOBILE, path), 'utf8');
const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, found]) => found as string);
const autolinking = (...args: string[]): unknown =>
  JSON.parse(execFileSync('expo-modules-autolinking', [...args, '--json'], { cwd: MOBILE, encoding: 'utf8' }));

/** Everything that the app or a linked library may ask Android for. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
];

function checkAutolinking(): string[] {
  const { duplicates } = autolinking('verify') as { duplicates: { name: string }[] };
  assert.deepEqual(
    duplicates.map(({ name }) => name),
    [],
    'native modules installed in two versions',
  );
  const { modules } = autolinking('resolve', '--platform', 'android') as {
    modules: { packageName: string; projects: { sourceDir: string }[] }[];
  };
  const { dependencies } = autolinking('react-native-config', '--platform', 'android') as {
    dependencies: Record<string, { root: string }>;
  };
  assert(!('@nozbe/watermelondb' in dependencies), "WatermelonDB's native code does not build on this React Native");
  for (const { packageName } of modules.filter((module) => module.packageName.startsWith('expo-')))
    assert.match(
      JSON.parse(readFileSync(join(ROOT, 'node_modules', packageName, 'package.json'), 'utf8')).version,
      /^58\./,
      `${packageName} is of another SDK`,
    );
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ root }) => join(root, 'android')),
  ];
}

function checkManifest(libraries: string[]): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const theirs = libraries
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const removed = matches(manifest, /permission\.(\w+)"[^>]*tools:node="remove"/g);
  const asked = new Set(matches([manifest, ...theirs].join(), /<uses-permission[^>]*permission\.(\w+)"/g));
  assert.deepEqual([...asked].filter((name) => !removed.includes(name)).sort(), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(
    read('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<device-transfer>\s*<exclude domain="root"/,
  );
  // Reminders are local, so the build must need neither Firebase nor Apple's push service.
  assert.doesNotMatch(read('android/app/build.gradle'), /google-services/);
  assert.match(manifest, /android:scheme="fieldservice"/);
  assert.match(manifest, /android:windowSoftInputMode="adjustResize"/);
  assert.doesNotMatch(manifest, /geo\.API_KEY/);
}

function checkInfoPlist(): void {
  const plist = read('ios/FieldService/Info.plist');
  assert.deepEqual(matches(plist, /<key>NS(\w+)UsageDescription/g).sort(), [
    'Camera',
    'LocalNetwork',
    'LocationTemporary',
    'LocationWhenInUse',
    'Microphone',
  ]);
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, "a permission still has the library's text");
  assert.deepEqual(matches(plist.match(/UIBackgroundModes<\/key>.*?<\/array>/s)?.[0] ?? '', /<string>(\w+)/g).sort(), [
    'fetch',
    'processing',
  ]);
  assert.match(plist, /<string>fieldservice<\/string>/);
  assert.doesNotMatch(read('ios/FieldService/FieldService.entitlements'), /aps-environment/);
}

const libraries = checkAutolinking();
// Prebuild adds scripts to the package, which this check must not leave behind.
const manifest = read('package.json');
try {
  run('expo', ['prebuild', '--no-install', '--clean'], { cwd: MOBILE, env: { EXPO_NO_GIT_STATUS: '1', CI: '1' } });
  checkManifest(libraries);
  checkInfoPlist();
} finally {
  writeFileSync(join(MOBILE, 'package.json'), manifest);
  for (const folder of ['android', 'ios']) rmSync(join(MOBILE, folder), { recursive: true, force: true });
}

// Hermes's compiler has no build for Arm.
const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
run(
  'expo',
  ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', '.expo/native-export', ...bytecode],
  { cwd: MOBILE },
);
