import { phone } from './phone';

// A call keeps the storage that it began with, so a late write cannot reach the next test.
const onStorage =
  (use) =>
  async (...args) => {
    const { stored, storageGate } = phone;
    await storageGate;
    return use(stored, ...args);
  };

export const bytesStored = (stored) =>
  [...stored.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);

export const asyncStorage = {
  getItem: onStorage((stored, key) => stored.get(key) ?? null),
  getAllKeys: onStorage((stored) => [...stored.keys()]),
  removeItem: onStorage((stored, key) => stored.delete(key)),
  multiRemove: onStorage((stored, keys) => keys.forEach((key) => stored.delete(key))),
  setItem: onStorage((stored, key, text) => {
    if (bytesStored(new Map(stored).set(key, text)) > phone.storageRoom) {
      throw new Error('database or disk is full');
    }
    stored.set(key, text);
  }),
};
