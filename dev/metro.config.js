const { dirname } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const projectDirectory = dirname(require.resolve("./package.json"));
const config = getDefaultConfig(projectDirectory);
config.watchFolders.push(dirname(projectDirectory));
config.resolver.assetExts.push("wasm");

module.exports = config;
