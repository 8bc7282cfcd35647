const appConfig = require('../babel.config');

/** These register Jest hooks at import, which is an error inside a test. */
const EAGER_PACKAGES = ['@testing-library/react-native', 'reassure'];

// With lazy imports, a test file transforms and runs only the modules that it uses.
module.exports = {
  ...appConfig,
  presets: [['babel-preset-expo', { lazyImports: (name) => !EAGER_PACKAGES.includes(name) }]],
};
