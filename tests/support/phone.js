import { readSettings } from '../../scripts/lib/settings';

/** The state of the pretend phone. The doubles of the native modules read and write it. */
export const phone = {};

const realNow = Date.now;

export const resetPhone = () =>
  Object.assign(phone, {
    settings: readSettings({ STAND_IN_URL: 'http://127.0.0.1', ANDROID_MAP_KEY: 'dummy' }),
    language: 'en',
    permission: 'undetermined',
    // Null leaves the prompt unanswered.
    promptAnswer: 'granted',
    prompts: 0,
    locationSwitchedOn: true,
    position: null,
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
    listeners: { position: new Set(), network: new Set(), appState: new Set(), back: new Set() },
    clockShiftMs: 0,
    // The monotonic clock moves only when told, so a slow machine never looks like a slow rider.
    uptimeMs: 0,
  });

export const listenTo = (event, listener) => {
  const listeners = phone.listeners[event];
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

const emit = (event, value) => [...phone.listeners[event]].forEach((listener) => listener(value));

export const takeOverClocks = () => {
  Date.now = () => realNow() + phone.clockShiftMs;
  performance.now = () => phone.uptimeMs;
};

export const passTime = (ms) => {
  phone.clockShiftMs += ms;
  phone.uptimeMs += ms;
};

export const walkTo = ({ lat, lng }, accuracy = 10) => {
  phone.position = { coords: { latitude: lat, longitude: lng, accuracy } };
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

export const leaveAndReturn = (meanwhile) => {
  setAppState('background');
  meanwhile?.();
  setAppState('active');
};

/** Returns whether the app took the press. */
export const pressBack = () => [...phone.listeners.back].reverse().some((listener) => listener());
