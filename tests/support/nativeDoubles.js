import { Platform } from 'react-native';
import { listenTo, phone, setAppState } from './phone';

const FIRST_FIX_MS = 20;
const COARSE_FIX_MS = 15 * 60 * 1000;
export const CANCEL_MS = 2500;

const accuracyShared = () =>
  Platform.OS === 'ios'
    ? { ios: { accuracy: phone.coarse ? 'reduced' : 'full' } }
    : { android: { accuracy: phone.coarse ? 'coarse' : 'fine' } };

const permission = () => ({
  status: phone.permission,
  canAskAgain: phone.permission !== 'denied',
  ...accuracyShared(),
});

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: async () => permission(),
  requestForegroundPermissionsAsync: async () => {
    phone.prompts += 1;
    if (phone.promptPausesApp) setAppState('background');
    phone.permission = await (phone.promptAnswer ?? new Promise(() => {}));
    if (phone.promptPausesApp) setAppState('active');
    return permission();
  },
  hasServicesEnabledAsync: async () => phone.locationSwitchedOn,
  getLastKnownPositionAsync: async ({ maxAge = Infinity } = {}) => {
    const known = phone.position ?? phone.cachedPosition;
    return known && Date.now() - known.timestamp <= maxAge ? known : null;
  },
  watchPositionAsync: async (options, listener) => {
    phone.watchOptions = options;
    const watch = listenTo('position', listener);
    const findFix = () => {
      if (!phone.position || !phone.watchFindsFix) return;
      const isKept = phone.coarse && Date.now() - phone.position.timestamp < COARSE_FIX_MS;
      if (!isKept) phone.position = { ...phone.position, timestamp: Date.now() };
      listener(phone.position);
    };
    const timers = [
      setTimeout(() => phone.cachedPosition && listener(phone.cachedPosition)),
      setTimeout(findFix, FIRST_FIX_MS),
    ];
    return {
      remove: () => {
        timers.forEach((timer) => clearTimeout(timer));
        watch.remove();
      },
    };
  },
};

export const netInfo = {
  configure: () => {},
  addEventListener: (listener) => {
    listener({ isConnected: phone.connected });
    return listenTo('network', listener).remove;
  },
};

export const appState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener: (event, listener) =>
    event === 'change' ? listenTo('appState', listener) : { remove: () => {} },
};

export const backHandler = { addEventListener: (_, listener) => listenTo('back', listener) };

const follow = async (url) => {
  const isStore = url.startsWith('https:');
  // A cancelled prompt gives the same error as a missing app, only later.
  const cancelled = !isStore && phone.cancelsPrompt;
  if (cancelled) await new Promise((resolve) => setTimeout(resolve, CANCEL_MS));
  if (cancelled || !(isStore ? phone.storeOpens : phone.installed.includes(url))) {
    throw new Error(`Unable to open URL: ${url}`);
  }
  phone.opened.push(url);
};

export const linking = {
  openURL: (url) => {
    if (!url) throw new Error('Invalid URL: cannot be empty');
    return follow(url);
  },
  openSettings: async () => phone.opened.push('app settings'),
  sendIntent: async (action) => phone.opened.push(action),
  getInitialURL: async () => null,
  addEventListener: () => ({ remove: () => {} }),
};

export const intentLauncher = {
  openApplication: (name) => {
    if (!phone.installed.includes(name)) throw new Error(`Package not found: ${name}`);
    phone.opened.push(name);
  },
};

export const haptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Warning: 'warning' },
  impactAsync: async (style) => phone.haptics.push(style),
  notificationAsync: async (type) => phone.haptics.push(type),
};

export const fonts = {
  useFonts: () => [phone.fontsLoaded, null],
  isLoaded: () => true,
  loadAsync: async () => {},
};

export const localization = { getLocales: () => [{ languageCode: phone.language }] };

export const constants = {
  get expoConfig() {
    return { version: '1.0.0', extra: { settings: phone.settings } };
  },
};
