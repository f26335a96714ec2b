import assert from 'node:assert/strict';

import { loadWorklet, parseInBundle } from './bundledWorklet';
import type { NativePlatform } from './expoCli';
import { type BundledSource, exportBundle } from './exportBundle';
import { createImporterChecks } from './importerChecks';
import type { Checks } from './runSuites';

const WORKER_PATH = 'services/device/worker/runParseJob.ts';
const PARSER_PATH = 'services/import/parseDocument.ts';
const PARSER_IMPORT = /['"][^'"\n]*\/parseDocument['"]/;
const TOOLING_PATH = /^(dev|test|scripts)\/|^(?!node_modules\/).*\/__tests__\//;

export function createBundleChecks(platform: NativePlatform, workDirectory: string): Checks {
  const bundle = exportBundle(platform, workDirectory);

  function findPaths(isMatch: (source: BundledSource) => boolean): string[] {
    return bundle.sources
      .filter(isMatch)
      .map(({ filePath }) => filePath)
      .sort();
  }

  return {
    'contains the worker and the parser': () => {
      const expected = [WORKER_PATH, PARSER_PATH];
      const bundledPaths = findPaths(({ filePath }) => expected.includes(filePath));
      assert.deepEqual(bundledPaths, expected);
    },
    'contains nothing from dev/, test/ or scripts/': () => {
      const toolingPaths = findPaths(({ filePath }) => TOOLING_PATH.test(filePath));
      assert.deepEqual(toolingPaths, []);
    },
    'imports the parser only in the worker': () => {
      const importerPaths = findPaths(({ text }) => PARSER_IMPORT.test(text));
      assert.deepEqual(importerPaths, [WORKER_PATH]);
    },
    "keeps the parser out of the worklet's __closure": () => {
      const capturedNames = Object.keys(loadWorklet(bundle).worklet.__closure);
      // scheduleOnRN is itself a worklet, so the worker can call a captured copy.
      const unexpectedNames = capturedNames.filter((name) => name !== 'scheduleOnRN');
      assert.deepEqual(unexpectedNames, []);
    },
    'reports the code of an ImportError': async () => {
      const rtfBytes = new TextEncoder().encode(String.raw`{\rtf1 Question}`);
      await assert.rejects(parseInBundle(bundle, rtfBytes), /code=rtf/);
    },
    ...createImporterChecks((bytes) => parseInBundle(bundle, bytes)),
  };
}
