const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app's source and node_modules are in the parent directory.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };
