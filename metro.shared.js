const { getDefaultConfig } = require('expo/metro-config');

/** Metro's config for the entry point in `folder`. */
module.exports = (folder) => {
  const config = getDefaultConfig(folder);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('woff2');
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: {
      experimentalImportSupport: true,
      // A module runs when first used, so the countdown does not wait for navigation.
      inlineRequires: platform === 'web',
    },
  });
  return config;
};
