const { getDefaultConfig } = require('expo/metro-config');
const { getBundleModeMetroConfig } = require('react-native-worklets/bundleMode');

const { generateWorkletModules } = require('./scripts/build/generateWorkletModules');

generateWorkletModules();

module.exports = getBundleModeMetroConfig(getDefaultConfig(__dirname));
