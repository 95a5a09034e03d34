import { readSettings } from '../../scripts/lib/settings';

/** The state of the pretend phone. The doubles of the native modules read and write it. */
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    settings: readSettings({ STAND_IN_URL: 'http://127.0.0.1', ANDROID_MAP_KEY: 'dummy' }),
    language: 'en',
    permission: 'undetermined',
    // Null leaves the prompt unanswered.
    promptAnswer: 'granted',
    prompts: 0,
    // As on Android, where the dialog sends the app to the background and so stops its timers.
    promptPausesApp: false,
    // The rider shares only an approximate position, which is renewed four times an hour.
    coarse: false,
    locationSwitchedOn: true,
    position: null,
    // False leaves a new watch without a fix until the rider walks.
    watchFindsFix: true,
    // An old position, which a new watch delivers before any other.
    cachedPosition: null,
    watchOptions: null,
    connected: true,
    appState: 'active',
    stored: new Map(),
    storageGate: null,
    storageRoom: Infinity,
    fontsLoaded: true,
    installed: [],
    storeOpens: true,
    cancelsPrompt: false,
    opened: [],
    haptics: [],
    renderedMarkers: new Set(),
    mapFault: null,
    map: null,
    // On Android, none of them is ever destroyed.
    mapsMade: 0,
    listeners: { position: new Set(), network: new Set(), appState: new Set(), back: new Set() },
  });

export const listenTo = (event, listener) => {
  const listeners = phone.listeners[event];
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

const emit = (event, value) => [...phone.listeners[event]].forEach((listener) => listener(value));

export const positionAt = ({ lat, lng }, accuracy = 10) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
  timestamp: Date.now(),
});

export const walkTo = (place, accuracy) => {
  phone.position = positionAt(place, accuracy);
  emit('position', phone.position);
};

export const standAt = (place, accuracy) => {
  phone.permission = 'granted';
  walkTo(place, accuracy);
};

export const setConnected = (isConnected) => {
  phone.connected = isConnected;
  emit('network', { isConnected });
};

export const setAppState = (state) => {
  phone.appState = state;
  emit('appState', state);
};

/** Returns whether the app took the press. */
export const pressBack = () => [...phone.listeners.back].reverse().some((listener) => listener());
