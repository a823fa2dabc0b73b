const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
// Large enough to hold the contents of a backup file at its 128 MB limit.
const MAX_DATABASE_SIZE_MB = 512;

/**
 * Raises the 6 MB default size limit of the AsyncStorage database on Android.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAsyncStorageSize = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(MAX_DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });

module.exports = withAsyncStorageSize;
