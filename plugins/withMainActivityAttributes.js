const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Without these, a change of text size or language recreates the activity and discards unsaved forms. */
const HANDLED_CONFIG_CHANGES = ['fontScale', 'locale', 'layoutDirection'];

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withMainActivityAttributes = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    // The default, `singleTask`, destroys Google Play's payment activity, and so cancels the purchase, when
    // the user returns from a banking app through the launcher icon.
    attributes['android:launchMode'] = 'singleTop';
    const configChanges = new Set([
      ...attributes['android:configChanges'].split('|'),
      ...HANDLED_CONFIG_CHANGES,
    ]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });

module.exports = withMainActivityAttributes;
