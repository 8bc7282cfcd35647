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

const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`];
const roots = ['src', 'testing', 'plugins', 'scripts'].map((name) => `<rootDir>/${name}`);

/** Tests that render (`.test.tsx`) run once for each platform. */
function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    // Includes `.perf-test.tsx`: with an equal configuration, reassure shares the transform cache.
    testMatch: ['**/*test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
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
  testTimeout: 120_000,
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
