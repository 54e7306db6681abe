const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { copyLandShapes } = require('./scripts/copyLandShapes');

// Expo runs in the project directory, which can be another project that reuses this config.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('woff2', 'topojson');
config.transformer.assetPlugins = [require.resolve('./scripts/omitUnusedFont')];
// On two cores, Metro's default is one worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);
copyLandShapes();

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  // The native default of 14 would shrink every 48 dp target to 42.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
