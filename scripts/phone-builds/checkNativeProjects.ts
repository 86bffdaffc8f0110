import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { checkBackgroundFeatures } from './checkBackgroundFeatures';
import { ROOT_DIRECTORY, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'index.tsx', 'assets', 'src'];

// Gradle adds the libraries' own permissions, such as CAMERA, when it merges their manifests.
const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'VIBRATE',
  // The camera needs it on Android 9 and earlier.
  'WRITE_EXTERNAL_STORAGE',
];
// expo-dev-client adds LocalNetwork, and removes it again in a release build.
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'LocalNetwork', 'PhotoLibrary'];

function findNames(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, name = '']) => name).sort();
}

function checkAndroidProject(directory: string): void {
  const manifest = readFileSync(path.join(directory, 'app/src/main/AndroidManifest.xml'), 'utf8');
  const permissions = findNames(
    manifest,
    /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:supportsRtl="false"/);
  assert.doesNotMatch(manifest, /android:usesCleartextTraffic="true"/);
  console.log(`android: permissions ${permissions.join(', ')}`);
}

function checkIosProject(directory: string): void {
  const infoPlist = readFileSync(path.join(directory, 'Tillside/Info.plist'), 'utf8');
  const permissions = findNames(infoPlist, /<key>NS(\w+)UsageDescription<\/key>/g);
  assert.deepEqual(permissions, EXPECTED_IOS_PERMISSIONS);
  console.log(`ios: permissions ${permissions.join(', ')}`);
}

/** Generates both native projects in `projectDirectory`, since prebuild also edits package.json. */
export function checkNativeProjects(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);

  checkAndroidProject(path.join(projectDirectory, 'android'));
  checkIosProject(path.join(projectDirectory, 'ios'));
  checkBackgroundFeatures(projectDirectory);
}
