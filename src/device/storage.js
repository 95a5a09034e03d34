import AsyncStorage from '@react-native-async-storage/async-storage';

export const POINTS_PREFIX = 'points/';
export const CONFIG_PREFIX = 'config/';

/** Null for a missing or damaged value. Rejects only if storage itself fails. */
export const readStored = async (key) => {
  const text = await AsyncStorage.getItem(key);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const keysUnder = async (...prefixes) =>
  (await AsyncStorage.getAllKeys()).filter((key) => prefixes.some((one) => key.startsWith(one)));

export const savedPointKeys = () => keysUnder(POINTS_PREFIX);

/** Removes all that can be fetched again. The preferences stay. */
export const forgetFetchedData = async () =>
  AsyncStorage.multiRemove(await keysUnder(POINTS_PREFIX, CONFIG_PREFIX));

/** For the preferences and the config. If storage is full, the saved points give way. */
export const writeStored = async (key, value) => {
  const text = JSON.stringify(value);
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await AsyncStorage.multiRemove(await savedPointKeys());
    await AsyncStorage.setItem(key, text);
  }
};
