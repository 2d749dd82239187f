/**
 * Runs `expo prebuild` in a temporary copy of the app and checks the generated native projects.
 * Gradle merges the manifests of linked modules later, so the script reads those itself.
 *
 * Usage: npx tsx apps/mobile/scripts/check-native-config.ts
 */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { LANGUAGES } from '../src/i18n/languages';

const APP_DIRECTORY = resolve(__dirname, '..');
const NODE_MODULES_DIRECTORY = resolve(APP_DIRECTORY, '../../node_modules');
const COPIED_PATHS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

const REQUIRED_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'WAKE_LOCK',
  'BILLING',
];
const FORBIDDEN_PERMISSIONS =
  /RECORD_AUDIO|MICROPHONE|_STORAGE|READ_MEDIA|SYSTEM_ALERT_WINDOW|c2dm/;

type Check = [description: string, hasPassed: boolean];
type LinkedModule = {
  packageName: string;
  projects?: { sourceDir: string }[];
};

const readText = (...segments: string[]): string => readFileSync(join(...segments), 'utf8');

function runNodeBinary(name: string, args: string[], cwd: string): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(join(NODE_MODULES_DIRECTORY, '.bin', name), args, {
    cwd,
    env,
    encoding: 'utf8',
  });
}

function listLinkedModules(platform: 'android' | 'apple'): LinkedModule[] {
  const args = ['resolve', '--platform', platform, '--json'];
  const output = runNodeBinary('expo-modules-autolinking', args, APP_DIRECTORY);
  return (JSON.parse(output) as { modules: LinkedModule[] }).modules;
}

function readModuleManifests(): string[] {
  return listLinkedModules('android')
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(path => existsSync(path))
    .map(path => readText(path));
}

/** Lists the permissions that remain after the manifest merger has applied the removals. */
function listPermissions(manifest: string): string[] {
  const tags = Array.from(manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g));
  const removedNames = tags
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  return tags.map(([, name]) => name).filter(name => !removedNames.includes(name));
}

function checkBackupRules(
  directory: string,
  manifest: string,
  attribute: string,
  sectionCount: number,
): Check {
  const resourceName = new RegExp(`android:${attribute}="@xml/(\\w+)"`).exec(manifest)?.[1];
  const rules = resourceName
    ? readText(directory, ANDROID_MAIN_DIRECTORY, `res/xml/${resourceName}.xml`)
    : '';
  const includes = rules.match(/<include[^>]*>/g) ?? [];
  return [
    `Android: ${attribute} includes the database and not the token`,
    includes.length === sectionCount &&
      includes.every(tag => tag.includes('domain="file" path="SQLite"')),
  ];
}

function checkAndroid(directory: string): Check[] {
  const appManifest = readText(directory, ANDROID_MAIN_DIRECTORY, 'AndroidManifest.xml');
  const manifest = [appManifest, ...readModuleManifests()].join('\n');
  const permissions = listPermissions(manifest);
  const locales = readText(directory, ANDROID_MAIN_DIRECTORY, 'res/xml/locales_config.xml');
  const iconPath = join(
    directory,
    ANDROID_MAIN_DIRECTORY,
    'res/drawable-mdpi/notification_icon.png',
  );
  return [
    ...REQUIRED_PERMISSIONS.map((name): Check => [
      `Android: requests ${name}`,
      permissions.some(permission => permission.endsWith(`.${name}`)),
    ]),
    [
      'Android: requests no microphone, storage, overlay or push permission',
      !permissions.some(permission => FORBIDDEN_PERMISSIONS.test(permission)),
    ],
    [
      'Android: declares the workout service',
      /<service[^>]*\.WorkoutService"[^>]*foregroundServiceType="mediaPlayback"/.test(manifest),
    ],
    ['Android: has the icon of the workout notification', existsSync(iconPath)],
    ['Android: allows backup', appManifest.includes('android:allowBackup="true"')],
    checkBackupRules(directory, appManifest, 'fullBackupContent', 1),
    checkBackupRules(directory, appManifest, 'dataExtractionRules', 2),
    [
      'Android: lists every language',
      LANGUAGES.every(language => locales.includes(`"${language}"`)),
    ],
  ];
}

function checkIos(directory: string): Check[] {
  const infoPlist = readText(directory, 'ios/Repless/Info.plist').replace(/\s/g, '');
  const entitlements = readText(directory, 'ios/Repless/Repless.entitlements');
  return [
    [
      'iOS: audio is the only background mode',
      infoPlist.includes('<key>UIBackgroundModes</key><array><string>audio</string></array>'),
    ],
    ['iOS: requests no microphone permission', !infoPlist.includes('NSMicrophoneUsageDescription')],
    ['iOS: has no push entitlement', !entitlements.includes('aps-environment')],
    [
      'iOS: links the billing module',
      listLinkedModules('apple').some(({ packageName }) => packageName === 'store-billing'),
    ],
    [
      'iOS: lists every language',
      LANGUAGES.every(language => infoPlist.includes(`<string>${language}</string>`)),
    ],
  ];
}

const directory = mkdtempSync(join(tmpdir(), 'repless-prebuild-'));
try {
  for (const path of COPIED_PATHS) {
    cpSync(join(APP_DIRECTORY, path), join(directory, path), { recursive: true });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, join(directory, 'node_modules'));
  runNodeBinary('expo', ['prebuild', '--no-install'], directory);

  for (const [description, hasPassed] of [...checkAndroid(directory), ...checkIos(directory)]) {
    console.log(`${hasPassed ? 'pass' : 'FAIL'}  ${description}`);
    if (!hasPassed) process.exitCode = 1;
  }
} finally {
  rmSync(directory, { recursive: true });
}
