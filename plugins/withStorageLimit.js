const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/** Raises AsyncStorage's Android database limit from 6 MB, which a long history exceeds. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...modConfig, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};
