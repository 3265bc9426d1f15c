import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import memoize from 'lodash/memoize';

import { scratchFolder } from '../node/services';
import { ROOT, runExpo } from '../server/expo';
import { command } from './command';

const PLATFORMS = ['ios', 'android'];
const SCENE_DELEGATE = 'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift';
const WIDGET_DRAWING =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java';

type Platform = 'apple' | 'android';
type ModuleConfig = { platforms: Platform[] } & Record<Platform, { modules: string[] }>;

const linked = memoize(
  (platform: Platform, question: string = 'resolve'): string =>
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), question, '--platform', platform, '--json'],
      { cwd: ROOT, encoding: 'utf8' },
    ),
  (...args) => args.join(),
);

async function checkBundles(): Promise<void> {
  const out = join(ROOT, '.cache/bundles');
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  if (!hasCompiler)
    console.log('NOT RUN: compiling the bundles to bytecode. Hermes has no compiler for Arm Linux.');
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['-p', platform]),
    '--source-maps',
    ...(hasCompiler ? [] : ['--no-bytecode']),
    '--output-dir',
    out,
  ]);
  for (const platform of PLATFORMS) {
    const folder = join(out, '_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap(
        (name) => (JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] }).sources,
      );
    assert(
      sources.includes('/device/services.ts'),
      `The ${platform} source map doesn’t list the app’s own files.`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test)\//.test(source)),
      [],
      `Unshipped code is in the ${platform} bundle.`,
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
}

function checkAndroid(read: (path: string) => string): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
  for (const name of [
    ...permissions.map((permission) => `android.permission.${permission}`),
    'com.google.mlkit.vision.DEPENDENCIES',
    'com.reactnativeandroidwidget.RNWidgetImageProvider',
  ]) {
    assert.match(manifest, new RegExp(`android:name="${name}"[^>]*tools:node="remove"`));
  }
  for (const name of ['CAMERA', 'RECORD_AUDIO', 'INTERNET'])
    assert.match(manifest, new RegExp(`android.permission.${name}"/>`));
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="pegline"/);
  assert.doesNotMatch(manifest, /FOREGROUND_SERVICE|usesCleartextTraffic|debuggable/);
  for (const size of ['Small', 'Medium'])
    assert.match(manifest, new RegExp(`<receiver android:name="[\\w.]*Art${size}"`));
  assert.match(read('android/gradle.properties'), /barcode-scanner-enabled=false/);

  assert.doesNotMatch(
    read(WIDGET_DRAWING),
    /setImageViewUri/,
    'The widget library isn’t patched. Run `npm ci`.',
  );

  assert.doesNotMatch(linked('android', 'react-native-config'), /document-scanner/);
  assert.match(linked('android'), /"buildFromSource":\["expo-camera"\]/);
}

/** Each module of ours is linked on the platforms that it names. */
function checkModules(read: (path: string) => string): void {
  for (const folder of readdirSync(join(ROOT, 'modules'))) {
    const config = JSON.parse(read(`modules/${folder}/expo-module.config.json`)) as ModuleConfig;
    for (const platform of config.platforms)
      for (const name of config[platform].modules)
        assert(linked(platform).includes(`"${name}"`), `${name} isn’t linked.`);
  }
}

/** Expo's scene delegate starts the app, and passes a link to React Native whether the app was open or not. */
function checkScenes(read: (path: string) => string): void {
  assert.match(
    read('ios/Pegline/Info.plist'),
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  const appDelegate = read('ios/Pegline/AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /UIWindow\(|startReactNative/);
  assert.match(appDelegate, /RCTLinkingManager\.application\(app, open: url/);
  const sceneDelegate = read(SCENE_DELEGATE);
  assert.match(sceneDelegate, /launchOptions\(\s*url: connectionOptions\.urlContexts/);
  assert.match(sceneDelegate, /openURLContexts[^}]*forwarder\.open\(url/);
}

function checkIos(read: (path: string) => string): void {
  const plist = read('ios/Pegline/Info.plist');
  for (const use of ['Camera', 'Microphone'])
    assert.match(plist, new RegExp(`NS${use}UsageDescription</key>\\s*<string>Pegline`));
  assert.match(plist, /<string>pegline<\/string>/);
  assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  assert.doesNotMatch(plist, /UIBackgroundModes|NSLocation|NSUserTracking/);

  const app = read('ios/Pegline/Pegline.entitlements');
  assert.doesNotMatch(app, /aps-environment/);
  assert.match(app, /icloud-services<\/key>\s*<array>\s*<string>CloudKit/);
  assert.match(app, /icloud-container-identifiers<\/key>\s*<array>\s*<string>iCloud\./);

  const project = read('ios/Pegline.xcodeproj/project.pbxproj');
  const entitlementFiles = new Set(
    [...project.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g)].map(([, path]) => path),
  );
  const groups = [...entitlementFiles].map((path) => /<string>(group\.[^<]+)/.exec(read(`ios/${path}`))?.[1]);
  assert(groups[0], 'The app has no App Group.');
  assert.deepEqual(groups, [groups[0], groups[0]], 'The app and its widget must share an App Group.');
}

/** Generates the native projects in a copy, which leaves the developer's own `ios/` and `android/` alone. */
async function checkNativeProjects(): Promise<void> {
  const copy = scratchFolder();
  try {
    for (const name of readdirSync(ROOT)) {
      if (name === 'node_modules') symlinkSync(join(ROOT, name), join(copy, name));
      else if (!/^(\..*|ios|android|dev|test.*)$/.test(name))
        cpSync(join(ROOT, name), join(copy, name), { recursive: true });
    }
    await runExpo(
      ['prebuild', '--no-install', '--template', join(ROOT, 'node_modules/expo/template.tgz')],
      copy,
    );
    const read = (path: string): string => readFileSync(join(copy, path), 'utf8');
    checkAndroid(read);
    checkIos(read);
    checkScenes(read);
    checkModules(read);
    console.log('The manifest, Info.plist and entitlements keep the privacy promise.');
    console.log('iOS uses the scene life cycle, and every module of ours is linked.');
  } finally {
    rmSync(copy, { recursive: true, force: true });
  }
}

command(async () => {
  await checkNativeProjects();
  await checkBundles();
});
