const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises the 6 MB that AsyncStorage holds on Android, which the offline cache would exceed. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) }];
    return gradleConfig;
  });
};
