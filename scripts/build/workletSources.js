const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const APP_WORKLET_PATH = path.join(PROJECT_DIRECTORY, 'services/device/worker/parseWorklet.ts');
const LIBRARY_DIRECTORY = path.dirname(require.resolve('react-native-worklets/package.json'));

/**
 * Tests whether the worklets Babel plugin applies to filePath.
 * @param {string | undefined} filePath Undefined when Metro loads the config to compute its cache key.
 * @returns {boolean}
 */
function isWorkletSource(filePath = '') {
  return filePath === APP_WORKLET_PATH || filePath.startsWith(LIBRARY_DIRECTORY + path.sep);
}

module.exports = { APP_WORKLET_PATH, LIBRARY_DIRECTORY, PROJECT_DIRECTORY, isWorkletSource };
