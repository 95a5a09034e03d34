import AsyncStorage from '@react-native-async-storage/async-storage';
import { ageAt } from '../domain/freshness';
import { isValidPoint } from '../domain/mobilityPoint';
import { log } from '../utils/log';
import { createQueue, whenIdle } from '../utils/timing';
import { POINTS_PREFIX, readStored, savedPointKeys } from './storage';

const ENTRY_FORMAT = 1;

// Android cannot read back a value over 2 MB, and holds 6 MB: the total, plus one entry being replaced.
const MAX_ENTRY_BYTES = 1.9e6;
const MAX_TOTAL_BYTES = 3.5e6;

// A key holds its entry's time and size, so the list of keys is an index that cannot fall out of step.
const entryAt = (key) => {
  const [savedAt, bytes, ...name] = key.slice(POINTS_PREFIX.length).split('/');
  return { key, savedAt: Number(savedAt), bytes: Number(bytes) || 0, name: name.join('/') };
};

const newestFirst = (entries) =>
  entries.sort((a, b) => ageAt(Date.now(), a.savedAt) - ageAt(Date.now(), b.savedAt) || 0);

const overflowOf = (entries, room) => {
  let used = 0;
  return entries.filter(({ bytes }) => (used += bytes) > room);
};

/** Screens look up each point's operator, so one that the feed does not have would crash them. */
const belongsTo = ({ kind, providers }) => {
  const operators = new Set(providers.map(({ id }) => id));
  return (point) => isValidPoint(point) && point.kind === kind && operators.has(point.providerId);
};

const removeEntries = (entries) =>
  Promise.all(entries.map(({ key }) => AsyncStorage.removeItem(key)));

/** The points of each feed, kept between launches. Entries are filed by `name`. */
export const createSavedPoints = () => {
  let index = [];
  const enqueue = createQueue();

  const readIndex = async () => {
    index = newestFirst((await savedPointKeys()).map(entryAt));
  };
  let listed;
  const list = () =>
    (listed ??= readIndex().catch(() => log.warn('Saved points could not be listed.')));
  const find = (name) => index.find((entry) => entry.name === name);

  const load = async (name, feed) => {
    await list();
    const entry = find(name);
    const stored = entry && (await readStored(entry.key).catch(() => null));
    if (stored?.format !== ENTRY_FORMAT || !Array.isArray(stored.payload)) return null;
    const savedAt = Date.parse(stored.savedAt);
    const sound = Number.isFinite(savedAt) && stored.payload.every(belongsTo(feed));
    return sound ? { points: stored.payload, savedAt } : null;
  };

  const write = async (name, feed, { points, savedAt }) => {
    await whenIdle();
    const text = JSON.stringify({
      format: ENTRY_FORMAT,
      sourceKey: feed.sourceKey,
      regionId: feed.area.id,
      payload: points,
      savedAt: new Date(savedAt).toISOString(),
    });
    const bytes = new TextEncoder().encode(text).length;
    if (bytes > MAX_ENTRY_BYTES) throw new RangeError('too large');

    const key = `${POINTS_PREFIX}${savedAt}/${bytes}/${name}`;
    await readIndex();
    const others = index.filter((entry) => entry.name !== name);
    await removeEntries(overflowOf(others, MAX_TOTAL_BYTES - bytes));
    await AsyncStorage.setItem(key, text);
    await removeEntries(index.filter((entry) => entry.name === name && entry.key !== key));
    await readIndex();
  };

  const save = (name, feed, snapshot) => {
    enqueue(() => write(name, feed, snapshot)).catch(() =>
      log.warn(`${feed.sourceKey}: too large to save, or storage is full.`),
    );
  };

  return { list, load, save, savedAtOf: (name) => find(name)?.savedAt };
};
