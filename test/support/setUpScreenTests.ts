import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';

// FlashList 2.0.2's setup mocks layout measurement, but also replaces FlashList with an export
// that the package lacks. `dontMock` reverts that part and, unlike `unmock`, is not hoisted.
jest.dontMock('@shopify/flash-list');

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Otherwise every icon sets state after its font loads, outside act().
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// Measured on the fake clock, so machine load cannot exhaust it.
configure({ asyncUtilTimeout: 3000 });

afterEach(() => {
  jest.clearAllTimers();
});
