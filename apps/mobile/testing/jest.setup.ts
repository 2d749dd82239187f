import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';
import { setDeviceLocale } from './deviceLocale';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@lodev09/react-native-true-sheet/reanimated', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/reanimated/mock'),
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(),
  useCalendars: jest.fn(),
}));
// Jest compiles no CSS, so no variable has a value.
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (name: string | string[]) =>
    Array.isArray(name) ? name.map(() => '#000000') : '#000000',
}));

setUpTests();

// A Thursday morning in the machine's time zone.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 9) });
  jest.clearAllMocks();
  setDeviceLocale('en-GB');
});
