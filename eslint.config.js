const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'tests/**', 'benchmarks/**'];
const modelNames = readdirSync(path.join(__dirname, 'src/core/models'));

/** Each zone forbids files in `target` to import from `from`. */
const layerZones = [
  { target: './domain', from: ['./src', './functions', './scripts'] },
  { target: './functions', from: ['./src', './scripts'] },
  { target: './src', from: ['./functions', './scripts'] },
  { target: ['./index.ts', './src', './domain', './functions', './scripts'], from: ['./dev', './tests'] },
  { target: './src/!(app)/**', from: './src/app' },
  { target: './src/!(app|features)/**', from: './src/features' },
  { target: './src/core', from: './src/components', except: ['./map'] },
  { target: './src/components', from: ['./src/core/models', './src/core/flows'] },
  { target: './functions/src/!(handlers)/**/*', from: './functions/src/handlers' },
  { target: ['./functions/src/providers', './functions/src/repositories'], from: './functions/src/services' },
];

const facadeZones = modelNames.map((modelName) => ({
  target: ['./src/!(core)/**', './src/core/!(models)/**', `./src/core/models/!(${modelName})/**`],
  from: `./src/core/models/${modelName}`,
  except: [`./${modelName}.ts`],
  message: `Import the ${modelName} model through its facade ${modelName}.ts.`,
}));

module.exports = defineConfig([
  { ignores: ['**/build/', '**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } } },
    rules: {
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // The compiler performs these checks.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, ...facadeZones] }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/core/config/**', 'src/core/services/**', '**/*Repository.ts', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase/*'], message: 'Access Firebase through a repository or a service.' }] },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*', 'firebase*', 'node:*'], message: 'domain/ has no I/O or React.' }] },
      ],
    },
  },
]);
