const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo runs in the project directory, which can be another project that reuses this config.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('woff2');

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  // The native default of 14 would shrink every 48 dp target to 42.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
