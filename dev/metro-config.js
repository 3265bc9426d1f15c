const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Lets a dev entry see the app's source. It swaps no module. */
module.exports = (entryFolder) => {
  const config = getDefaultConfig(entryFolder);
  config.watchFolders = [path.dirname(__dirname)];
  config.resolver.assetExts.push('wasm');
  return config;
};
