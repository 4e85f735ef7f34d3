const path = require('node:path');
const {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';

const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager adds `fetch`, but expo-background-task runs on `processing`. */
const withoutFetchMode = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

/** A development build loads its code from Metro, so its own manifest asks again. */
const withInternetForMetro = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const variant of ['debug', 'debugOptimized']) {
        const file = path.join(sources, variant, 'AndroidManifest.xml');
        const manifest =
          await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, INTERNET);
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return mod;
    },
  ]);

/** List it first: it then runs last, after the plugins that add these. */
module.exports = (config) =>
  withPlugins(config, [withoutPush, withoutFetchMode, withInternetForMetro]);
