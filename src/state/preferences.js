import { readStored, writeStored } from '../device/storage';
import { PREFS_FORMAT, readPrefs } from '../domain/userPrefs';
import { log } from '../utils/log';

const KEY = 'prefs';

/** Nothing is written until the stored copy has been read, so slow storage cannot lose it. */
export const createPreferences = (store) => {
  const changes = {};
  let lastWrite = Promise.resolve();

  const read = async () => {
    const stored = readPrefs(await readStored(KEY));
    store.setState({ prefs: { ...stored, ...changes }, prefsLoaded: true });
  };
  const ready = read().catch(() => log.warn('Preferences could not be read.'));

  const write = async () => {
    await ready;
    if (!store.getState().prefsLoaded) await read();
    await writeStored(KEY, { format: PREFS_FORMAT, ...store.getState().prefs });
  };

  const change = (changed) => {
    Object.assign(changes, changed);
    store.setState(({ prefs }) => ({ prefs: { ...prefs, ...changed } }));
    lastWrite = lastWrite.then(write).catch(() => log.warn('Preferences could not be saved.'));
  };

  return { ready, change };
};
