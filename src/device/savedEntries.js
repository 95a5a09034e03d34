// An entry is one saved copy of a feed, under the keys `points/<saved at>/<bytes>/<piece>/<name>`.
// A piece is a part, such as `2of6`, or the `doubt`. Format 1 has one key, with no piece.
// The keys say all that there is to list, so they are an index that cannot fall out of step.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ageAt } from '../domain/freshness';
import { POINTS_PREFIX, savedPointKeys } from './storage';

const KEY = /^([^/]*)\/([^/]*)\/(?:(\d+)of(\d+)\/|(doubt)\/)?(.*)$/;

const keyOf = ({ savedAt, bytes, name }, piece) =>
  `${POINTS_PREFIX}${savedAt}/${bytes}/${piece}/${name}`;

export const partKeyOf = (entry, index, count) => keyOf(entry, `${index + 1}of${count}`);

export const doubtKeyOf = (entry) => keyOf(entry, 'doubt');

/**
 * Each entry, newest first, as `{ name, savedAt, bytes, keys, partKeys, isWhole }`. One that is not
 * whole was cut short while it was written or removed.
 */
export const listEntries = async () => {
  const entries = new Map();
  for (const key of await savedPointKeys()) {
    const [, savedAt, bytes, part = 1, parts = 1, doubt, name] =
      KEY.exec(key.slice(POINTS_PREFIX.length)) ?? [];
    const id = `${savedAt}/${bytes}/${name}`;
    const entry = entries.get(id) ?? {
      name,
      savedAt: Number(savedAt),
      bytes: Number(bytes) || 0,
      keys: [],
      partKeys: [],
      isWhole: false,
    };
    entries.set(id, entry);
    entry.keys.push(key);
    if (doubt) continue;
    entry.partKeys[part - 1] = key;
    entry.isWhole = entry.partKeys.filter(Boolean).length === Number(parts);
  }
  const ageOf = ({ savedAt }) => ageAt(Date.now(), savedAt);
  return Array.from(entries.values()).sort((a, b) => ageOf(a) - ageOf(b) || 0);
};

/** Stores all of these `[key, text]` pairs, or rejects and leaves none. */
const storeAll = async (pairs) => {
  try {
    for (const [key, text] of pairs) await AsyncStorage.setItem(key, text);
  } catch (error) {
    await AsyncStorage.multiRemove(pairs.map(([key]) => key));
    throw error;
  }
};

/** If storage has no room for both, the old keys go first, and come back should that not help. */
export const storeInPlaceOf = async (oldKeys, pairs) => {
  try {
    await storeAll(pairs);
  } catch {
    const oldPairs = await Promise.all(
      oldKeys.map(async (key) => [key, await AsyncStorage.getItem(key)]),
    );
    await AsyncStorage.multiRemove(oldKeys);
    await storeAll(pairs).catch(async (error) => {
      await storeAll(oldPairs);
      throw error;
    });
  }
  await AsyncStorage.multiRemove(oldKeys);
};
