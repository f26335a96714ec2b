/** Checks the parts of a phone build that need no platform SDK. See docs/device-build.md. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseOnHermes } from './hermes/parseOnHermes';
import { createAndroidChecks } from './native/androidChecks';
import { createBundleChecks } from './native/bundleChecks';
import { createImporterChecks } from './native/importerChecks';
import { createIosChecks } from './native/iosChecks';
import { runSuites } from './native/runSuites';

async function main(): Promise<void> {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'quizleaf-native-'));
  try {
    const { passedCount, failedCount } = await runSuites({
      'Android bundle': () => createBundleChecks('android', workDirectory),
      'iOS bundle': () => createBundleChecks('ios', workDirectory),
      Hermes: () => createImporterChecks(parseOnHermes),
      'Android project': () => createAndroidChecks(workDirectory),
      'iOS project': () => createIosChecks(workDirectory),
    });
    console.log(`${passedCount} passed, ${failedCount} failed`);
    process.exitCode = failedCount === 0 ? 0 : 1;
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

// Node exits normally when a check never settles, so the status is a failure until main sets it.
process.exitCode = 1;
void main();
