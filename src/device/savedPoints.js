import AsyncStorage from '@react-native-async-storage/async-storage';
import { isValidPoint } from '../domain/mobilityPoint';
import { log } from '../utils/log';
import { createQueue, inOwnTurn, whenIdle } from '../utils/timing';
import { packPoints, unpackPoints } from './packedPoints';
import { doubtKeyOf, listEntries, partKeyOf, storeInPlaceOf } from './savedEntries';
import { readStored } from './storage';

const PART_FORMAT = 2;
const DOUBT_FORMAT = 1;

/** How each format's `payload` gives its points. */
const PAYLOAD_READERS = new Map([
  [1, (payload) => (Array.isArray(payload) ? payload : null)],
  [PART_FORMAT, unpackPoints],
]);

// Android cannot read back a value over 2 MB, which this many points stay under whatever their text.
const PART_POINTS = 500;

// Android holds 6 MB in all, which leaves room for the entry that is being replaced.
const MAX_TOTAL_BYTES = 3.5e6;

const overflowOf = (entries, room) => {
  let used = 0;
  return entries.filter(({ bytes }) => (used += bytes) > room);
};

const keysOf = (entries) => entries.flatMap(({ keys }) => keys);

/** Screens look up each point's operator, so one that the feed does not have would crash them. */
const belongsTo = ({ kind, providers }) => {
  const operators = new Set(providers.map(({ id }) => id));
  return (point) => isValidPoint(point) && point.kind === kind && operators.has(point.providerId);
};

const readOrNull = (key) => readStored(key).catch(() => null);

/** Part by part, so that each is a short task of its own. Null if any is damaged. */
const readPoints = async ({ partKeys }, feed) => {
  const parts = [];
  for (const key of partKeys) {
    const stored = await readOrNull(key);
    const points = PAYLOAD_READERS.get(stored?.format)?.(stored.payload);
    if (!points?.every(belongsTo(feed))) return null;
    parts.push(points);
  }
  return parts.flat();
};

const readDoubt = async (entry) => {
  const key = doubtKeyOf(entry);
  const stored = entry.keys.includes(key) ? await readOrNull(key) : null;
  if (stored?.format !== DOUBT_FORMAT) return null;
  const doubt = { count: stored.count, since: Date.parse(stored.since) };
  return Number.isInteger(doubt.count) && Number.isFinite(doubt.since) ? doubt : null;
};

const partsOf = (feed, { points, savedAt }) => {
  const partAt = (index) => {
    const text = JSON.stringify({
      format: PART_FORMAT,
      sourceKey: feed.sourceKey,
      regionId: feed.area.id,
      payload: packPoints(points.slice(index * PART_POINTS, (index + 1) * PART_POINTS)),
      savedAt: new Date(savedAt).toISOString(),
    });
    return { text, bytes: new TextEncoder().encode(text).length };
  };
  const length = Math.max(1, Math.ceil(points.length / PART_POINTS));
  return Promise.all(Array.from({ length }, (_, index) => inOwnTurn(() => partAt(index))));
};

/**
 * The points of each feed, kept between launches and filed by `name`. Beside them may lie a doubt,
 * `{ count, since }`: the size and time of a later reply that was not believed. It goes with them.
 */
export const createSavedPoints = () => {
  let index = [];
  const enqueue = createQueue();

  const readIndex = async () => {
    index = await listEntries();
  };
  let listed;
  const list = () =>
    (listed ??= readIndex().catch(() => log.warn('Saved points could not be listed.')));
  const find = (name) =>
    index.find((entry) => entry.name === name && entry.isWhole && Number.isFinite(entry.savedAt));

  /** `{ points, savedAt, doubt }`, or null. */
  const load = async (name, feed) => {
    await list();
    const entry = find(name);
    const points = entry && (await readPoints(entry, feed));
    return points ? { points, savedAt: entry.savedAt, doubt: await readDoubt(entry) } : null;
  };

  const writePoints = async (name, feed, copy) => {
    await whenIdle();
    const parts = await partsOf(feed, copy);
    const bytes = parts.reduce((sum, part) => sum + part.bytes, 0);
    if (bytes > MAX_TOTAL_BYTES) throw new RangeError('too large');
    const entry = { name, savedAt: copy.savedAt, bytes };
    const pairs = parts.map(({ text }, part) => [partKeyOf(entry, part, parts.length), text]);

    await readIndex();
    const whole = index.filter(({ isWhole }) => isWhole);
    const broken = index.filter(({ isWhole }) => !isWhole);
    const others = whole.filter((other) => other.name !== name);
    await AsyncStorage.multiRemove(
      keysOf([...broken, ...overflowOf(others, MAX_TOTAL_BYTES - bytes)]),
    );
    const oldKeys = keysOf(whole.filter((other) => other.name === name));
    const isRewritten = (key) => pairs.some(([newKey]) => newKey === key);
    await storeInPlaceOf(
      oldKeys.filter((key) => !isRewritten(key)),
      pairs,
    );
  };

  const writeDoubt = async (name, { count, since }) => {
    const entry = find(name);
    const doubt = { format: DOUBT_FORMAT, count, since: new Date(since).toISOString() };
    if (entry) await AsyncStorage.setItem(doubtKeyOf(entry), JSON.stringify(doubt));
  };

  const write = (job, complaint) => {
    enqueue(() => job().finally(readIndex)).catch(() => log.warn(complaint));
  };

  return {
    list,
    load,
    names: () => index.map(({ name }) => name),
    savedAtOf: (name) => find(name)?.savedAt,
    save: (name, feed, copy) =>
      write(
        () => writePoints(name, feed, copy),
        `${feed.sourceKey}: too large to save, or storage is full.`,
      ),
    saveDoubt: (name, doubt) =>
      write(() => writeDoubt(name, doubt), 'A doubted reply could not be noted.'),
  };
};
