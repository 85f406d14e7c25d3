const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source lies outside this workspace.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, /\/(\.cache|test-results)\//].flat();

module.exports = config;
