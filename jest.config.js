const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'd3-',
  'internmap',
  'lucide-react-native',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const BABEL_CONFIG_PATH = require.resolve('./testing/babel.config');

const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  '/node_modules/.*/lib/commonjs/.*\\.js$',
];
const roots = ['src', 'testing', 'plugins', 'scripts'].map((name) => `<rootDir>/${name}`);

/** Tests that render (`.test.tsx`) run once for each platform. */
function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, presetOptions] = transform[SCRIPT_PATTERN];
  const scriptTransform = [transformer, { ...presetOptions, configFile: BABEL_CONFIG_PATH }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    // Includes `.perf-test.tsx`: with an equal configuration, reassure shares the transform cache.
    testMatch: ['**/*test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { [SCRIPT_PATTERN]: scriptTransform, '\\.mjs$': scriptTransform },
    transformIgnorePatterns,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      'react-native-unistyles/mocks',
      '<rootDir>/src/ui/theme/configureThemes.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/setupJest.js'],
  };
}

module.exports = {
  // With a cold cache, the first test also transforms the modules that it imports lazily.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/testing/setupFastCheck.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
