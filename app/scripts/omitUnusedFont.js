const UNUSED_FONT_NAME = 'MaterialSymbols_400Regular';

/**
 * A Metro asset plugin that leaves a 1 MB font file out of Android builds. expo-router imports it
 * for native tabs, which the app does not use (https://github.com/expo/expo/issues/43614).
 */
module.exports = function omitUnusedFont(asset) {
  return asset.name === UNUSED_FONT_NAME ? { ...asset, files: [], scales: [] } : asset;
};
