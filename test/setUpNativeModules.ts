import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

import { recordTap } from '@/components/doubleTap';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

setUpTests();

beforeEach(() => {
  // Local time, so that formatted times are the same in every time zone.
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 19, 5) });
  // The clock restarts, so the previous test's last tap would pair with one in this test.
  recordTap({ pageX: Infinity, pageY: Infinity });
  jest.spyOn(console, 'warn').mockClear();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  const logCount = jest.mocked(console.warn).mock.calls.length + jest.mocked(console.error).mock.calls.length;
  if (logCount > 0) throw new Error(`Expected no console warnings or errors, received ${logCount}`);
});
