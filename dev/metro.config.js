const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(module.path);
// The app's source lies outside this project root.
config.watchFolders = [path.dirname(module.path)];

module.exports = config;
