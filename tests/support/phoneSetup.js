import 'react-native-gesture-handler/jestSetup';
import { AppState, BackHandler, Linking } from 'react-native';
import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';
import { log } from '../../src/utils/log';
import { appState, backHandler, linking } from './nativeDoubles';
import { resetPhone } from './phone';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: require('./nativeDoubles').constants,
}));
jest.mock('expo-font', () => require('./nativeDoubles').fonts);
jest.mock('expo-haptics', () => require('./nativeDoubles').haptics);
jest.mock('expo-intent-launcher', () => require('./nativeDoubles').intentLauncher);
jest.mock('expo-localization', () => require('./nativeDoubles').localization);
jest.mock('expo-location', () => require('./nativeDoubles').location);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./storageDouble').asyncStorage,
);
jest.mock('@react-native-community/netinfo', () => require('./nativeDoubles').netInfo);
jest.mock('react-native-maps', () => require('./mapsDouble'));
jest.mock('react-native-screens', () => require('./screensDouble').screensDouble);
jest.mock('../../src/theme/fontFiles', () => ({ REGULAR_FILE: 1, BOLD_FILE: 2 }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(72),
  };
});

// The drawer library reads this deprecated module as it loads, which prints a warning.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });
Object.defineProperties(AppState, Object.getOwnPropertyDescriptors(appState));
Object.assign(BackHandler, backHandler);
Object.assign(Linking, linking);
// As on a phone, it is React's scheduler that runs these, and not a timer.
globalThis.requestIdleCallback = (work) => unstable_scheduleCallback(unstable_IdlePriority, work);
// The preset's is a `jest.fn`, which would keep a record of each of React's calls, several a fibre.
performance.now = Date.now;

for (const level of ['info', 'warn', 'error']) jest.spyOn(log, level).mockImplementation(() => {});

// gesture-handler still calls it, which StrictMode reports.
const report = console.error;
console.error = (message, ...rest) =>
  message?.includes?.('is deprecated in StrictMode') || report(message, ...rest);

resetPhone();
beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
});
