const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};
const modulePathIgnorePatterns = ['<rootDir>/(dev/|functions/)?build/'];
/** A global lookup is slow in Jest's sandbox. */
const sandboxInjectedGlobals = ['Array', 'Math', 'Number', 'Object'];

/** Name prefixes of packages that ship only ES modules or untranspiled source. */
const ES_MODULE_PACKAGES = ['d3-', 'internmap', 'flatbush', 'flatqueue', 'cheap-ruler', 'pbf', '@mapbox/tiny-sdf'];
const DECODER_PACKAGES = ['h5wasm', '@openmeteo'];
const REACT_NATIVE_PACKAGES = ['@?react-native', '@?expo', '@react-navigation', 'standard-navigation', '@maplibre'];
const APP_PACKAGES = ['@gluestack-ui', '@gorhom', '@shopify', '@?firebase'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    // h5wasm exports this file only under the `import` condition, which Jest does not apply.
    moduleNameMapper: { ...moduleNameMapper, '^h5wasm/node$': '<rootDir>/node_modules/h5wasm/dist/node/hdf5_hl.js' },
    modulePathIgnorePatterns,
    transform: { '\\.[cm]?[jt]s$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!${[...ES_MODULE_PACKAGES, ...DECODER_PACKAGES].join('|')})`],
    sandboxInjectedGlobals,
    setupFiles: ['<rootDir>/tests/support/seedPropertyTests.ts'],
  };
}

function createPhoneProject(displayName, { watchPlugins, ...preset }) {
  const transformedPackages = [...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES, ...APP_PACKAGES];
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/src/**/__tests__/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    modulePathIgnorePatterns,
    transform: { ...preset.transform, '\\.mjs$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`, '/@react-native/babel-preset/'],
    sandboxInjectedGlobals,
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/mockNativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core unused, which doubles the time on two cores.
  maxWorkers: Math.min(availableParallelism(), 6),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', ['<rootDir>/{domain,functions,scripts,dev}/**/__tests__/*.test.ts']),
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
    createNodeProject('emulators', ['<rootDir>/tests/{rules,integration}/**/*.test.ts']),
    createNodeProject('recordings', ['<rootDir>/tests/recordings/**/*.test.ts']),
  ],
};
