import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LANGUAGES } from '@favonio/domain';

import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'src/assets/app'];
const EXPECTED_ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'];
const EXPECTED_IOS_PERMISSIONS = ['NSLocationWhenInUseUsageDescription'];

function listIosPermissions(text: string): string[] {
  return [...(text.match(/NS\w+UsageDescription/g) ?? [])];
}

function listAndroidPermissions(manifest: string): (string | undefined)[] {
  return [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name)
    .sort();
}

function checkAndroidProject(readFile: (relativePath: string) => string): void {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:scheme="favonio"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(readFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=50$/m);
  console.log(`android: the project requests ${EXPECTED_ANDROID_PERMISSIONS.join(', ')}`);
}

function checkIosProject(readFile: (relativePath: string) => string): void {
  const infoPlist = readFile('ios/Favonio/Info.plist');
  // Expo applies the plugin of expo-dev-client wherever it is installed. A build phase removes its key from a release.
  const releasePermissions = listIosPermissions(infoPlist).filter((key) => key !== 'NSLocalNetworkUsageDescription');
  assert.match(readFile('ios/Favonio.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/);
  assert.deepEqual(releasePermissions, EXPECTED_IOS_PERMISSIONS);
  assert.match(infoPlist, /<string>favonio<\/string>/);
  assert.doesNotMatch(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<true/);
  for (const language of LANGUAGES) {
    const translations = readFile(`ios/Favonio/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listIosPermissions(translations), EXPECTED_IOS_PERMISSIONS);
  }
  console.log(`ios: the project declares ${EXPECTED_IOS_PERMISSIONS.join(', ')} in ${LANGUAGES.join(', ')}`);
}

/** Prebuild rewrites package.json, so it runs in a temporary copy. */
export function checkNativeProjects(): void {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'favonio-prebuild-'));
  const readFile = (relativePath: string) => readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  try {
    PREBUILD_INPUTS.forEach((input) => cpSync(input, path.join(projectDirectory, input), { recursive: true }));
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install'], projectDirectory);
    checkAndroidProject(readFile);
    checkIosProject(readFile);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
