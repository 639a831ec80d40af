const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../app/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.resolver.assetExts.push('wasm');
// An export inlines these variables, and the transform cache does not track them.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_EMULATOR_HOST,
  process.env.EXPO_PUBLIC_EMULATOR_PORT_OFFSET,
].join(':');

module.exports = config;
