const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'features',
  'flows',
  'routes.ts',
  'components',
  'ui',
  'state',
  'storage',
  'catalog',
  'services',
  'domain',
].map((layer) => `./src/${layer}`);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'No feature imports another. Move the shared view to src/components.',
}));

const statelessViewZone = {
  target: ['./src/components', './src/ui'],
  from: ['./src/state', './src/storage'],
  message: 'Shared views are controlled: pass value and onChange.',
};

const releaseZone = { target: './src', from: ['./dev', './testing', './scripts', './e2e'] };

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

const RAW_TEXT_SELECTOR =
  'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/][expression.raw!="null"])';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.perf-test.tsx'];

const WHOLE_PACKAGE_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by path, or Metro bundles the whole package.',
  }),
);

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'screenshots', 'test-results', 'ios', 'android'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      // The compiler checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, statelessViewZone, releaseZone] },
      ],
      'no-restricted-imports': ['error', { paths: WHOLE_PACKAGE_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: RAW_TEXT_SELECTOR, message: 'React Native renders a string only inside Text.' },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        ...['window', 'document', 'navigator', 'localStorage', '__DEV__'],
        ...['fetch', 'XMLHttpRequest', 'WebSocket'],
      ],
    },
  },
  {
    files: ['src/components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: WHOLE_PACKAGE_IMPORTS,
          patterns: [
            {
              group: ['@react-navigation/*'],
              message: 'Shared views do not navigate: pass a callback.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: WHOLE_PACKAGE_IMPORTS, patterns: [{ regex: '^@?(react|expo)($|[-/])' }] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' },
    },
  },
]);
