const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Build output and the data scripts' own packages are large and never part of the app, so Metro need not crawl them.
const escaped = (folder) => path.join(__dirname, folder, path.sep).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList ?? [],
  new RegExp(`^${escaped('.build')}`),
  new RegExp(`^${escaped('scripts')}`),
].flat();

// Expo writes EXPO_PUBLIC_ settings into the code that Metro caches, so a changed Mapbox token needs a new cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
