const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Replaces the default `singleTask` launch mode, which destroys Google Play's payment activity, and so
 * cancels the purchase, when the user returns from a banking app through the launcher icon.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSingleTopLaunchMode = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    mainActivity.$['android:launchMode'] = 'singleTop';
    return manifestConfig;
  });

module.exports = withSingleTopLaunchMode;
