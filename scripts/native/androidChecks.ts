import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listLibraryManifests, mergePermissions } from './androidPermissions';
import { generateNativeProject } from './expoCli';
import type { Checks } from './runSuites';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const EXPECTED_MIME_TYPES = [
  'application/octet-stream',
  'application/vnd.quizleaf.tiku',
  'application/msword',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

/** Lists the values of attribute on the data elements of every intent filter for action. */
function listFilterValues(
  activity: AndroidConfig.Manifest.ManifestActivity,
  action: 'VIEW' | 'SEND',
  attribute: string,
): string[] {
  return (activity['intent-filter'] ?? [])
    .filter((filter) => filter.action?.[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data ?? [])
    .flatMap((data) => data.$[attribute] ?? []);
}

export async function createAndroidChecks(workDirectory: string): Promise<Checks> {
  const sourceDirectory = path.join(generateNativeProject('android', workDirectory), 'app/src');
  const getManifestPath = (sourceSet: string): string =>
    path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml');
  const readMainFile = (filePath: string): string =>
    readFileSync(path.join(sourceDirectory, 'main', filePath), 'utf8');

  const commonManifestPaths = [...listLibraryManifests(workDirectory), getManifestPath('main')];
  const manifest = await readAndroidManifestAsync(getManifestPath('main'));
  const application = getMainApplicationOrThrow(manifest);
  const activity = getMainActivityOrThrow(manifest);

  return {
    'requests only VIBRATE in release builds': async () => {
      const permissions = await mergePermissions([...commonManifestPaths, getManifestPath('release')]);
      assert.deepEqual(permissions, ['android.permission.VIBRATE']);
    },
    'keeps INTERNET in debug builds': async () => {
      const permissions = await mergePermissions([...commonManifestPaths, getManifestPath('debug')]);
      assert.ok(permissions.includes('android.permission.INTERNET'));
    },
    'disables cloud backup': () => {
      assert.equal(application.$['android:allowBackup'], 'false');
    },
    'opens .tiku, .doc and .docx files by MIME type': () => {
      assert.deepEqual(listFilterValues(activity, 'VIEW', 'android:mimeType'), [
        ...EXPECTED_MIME_TYPES,
        '*/*',
      ]);
    },
    'opens .tiku files by extension': () => {
      assert.ok(listFilterValues(activity, 'VIEW', 'android:pathPattern').includes(String.raw`.*\\.tiku`));
    },
    'is a share target for .tiku, .doc and .docx files': () => {
      assert.deepEqual(listFilterValues(activity, 'SEND', 'android:mimeType'), EXPECTED_MIME_TYPES);
    },
    'delivers files to the running activity': () => {
      assert.equal(activity.$['android:launchMode'], 'singleTask');
    },
    'drops a stale intent before the modules read it': () => {
      const mainActivity = readMainFile('java/app/quizleaf/mobile/MainActivity.kt');
      assert.match(mainActivity, /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*setIntent.*super\.onCreate/s);
    },
    'sends the back button to JavaScript': () => {
      assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
    },
    "follows the system's dark mode without a restart": () => {
      assert.match(readMainFile('res/values/styles.xml'), /name="AppTheme" parent="[\w.]*DayNight/);
      assert.match(activity.$['android:configChanges'] ?? '', /\buiMode\b/);
    },
  };
}
