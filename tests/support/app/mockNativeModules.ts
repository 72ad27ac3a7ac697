import 'react-native-gesture-handler/jestSetup';

import './mockMapLibreModules';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// @gluestack-ui/toast uses React Native's deprecated SafeAreaView, which would warn in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Node's streams, which Response uses, need the real microtask and immediate queues.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

beforeEach(async () => {
  jest.clearAllTimers();
  await AsyncStorage.clear();
});
