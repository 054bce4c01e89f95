// Each layer imports only from the layers after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'context',
  'stores',
  'services',
  'theme',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const LEGACY_STORAGE_IMPORT = {
  name: '@react-native-async-storage/async-storage',
  importNames: ['default'],
  message: 'Use createAsyncStorage: setMany of the default export is not atomic on iOS.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'server/', 'src/services/api/schema.d.ts'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {
    'import/order': ['error', {alphabetize: {order: 'asc'}, 'newlines-between': 'never'}],
    'import/no-duplicates': 'error',
    'no-restricted-imports': ['error', {paths: [LEGACY_STORAGE_IMPORT]}],
    'no-void': ['error', {allowAsStatement: true}],
    // className applies to core components only; all others take a style prop.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-console': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: ['./src', './App.tsx'], from: ['./dev', './test']},
              {
                target: ['./App.tsx', './src/!(services)/**', './src/services/!(native)/**'],
                from: './src/services/native',
                message: 'Only index.js imports the phone services; use AppServices.',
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
          {patterns: [{group: ['react', 'react-*', '@react-*'], message: 'The domain is pure.'}]},
        ],
      },
    },
    {
      files: ['*.test.*', 'test/**', 'e2e/**'],
      env: {jest: true, node: true},
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        '@typescript-eslint/no-non-null-assertion': 'off',
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'assert*', 'assert.*']}],
      },
    },
  ],
};
