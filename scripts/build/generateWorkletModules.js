const fs = require('node:fs');
const path = require('node:path');

const { transformFileSync } = require('@babel/core');

const { APP_WORKLET_PATH, LIBRARY_DIRECTORY, PROJECT_DIRECTORY } = require('./workletSources');

/** @returns {string[]} */
function listLibrarySources() {
  const sourceDirectory = path.join(LIBRARY_DIRECTORY, 'src');
  return fs
    .readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.d.ts'))
    .map((fileName) => path.join(sourceDirectory, fileName));
}

/**
 * Writes the module of every worklet, which the worklets Babel plugin does as a side effect of a transform.
 * Metro indexes files before it transforms them, so a module first written by Metro's own transform
 * fails the build with "Failed to get the SHA-1".
 * @returns {void}
 */
function generateWorkletModules() {
  for (const filePath of [APP_WORKLET_PATH, ...listLibrarySources()]) {
    for (const platform of ['android', 'ios']) {
      // A module is named after the hash of its transformed code, so caller must match Metro's.
      const caller = {
        name: 'metro',
        bundler: 'metro',
        platform,
        engine: 'hermes',
        isDev: process.env.NODE_ENV !== 'production',
        isNodeModule: filePath !== APP_WORKLET_PATH,
        supportsStaticESM: true,
      };
      transformFileSync(filePath, { cwd: PROJECT_DIRECTORY, caller, code: false });
    }
  }
}

module.exports = { generateWorkletModules };
