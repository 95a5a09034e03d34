import { markIfFrozen } from '../domain/frozenFeed';
import { log, quoted } from '../utils/log';
import { readEveryPage } from './paging';
import { emptyTally, rowsToPoints } from './rowsToPoints';
import { fetchPage } from './servicePage';
import { SourceFault } from './sourceFault';
import { sourceFor } from './sources';

// Scooters move between pages while they are read, so the later sighting wins.
const mergeRepeats = (pages) => {
  const byId = new Map();
  pages.forEach(({ points }) => points.forEach((point) => byId.set(point.id, point)));
  return Array.from(byId.values());
};

/**
 * Reads every page of a feed. Resolves with its valid points and a tally of its rows, or rejects
 * if any page fails. `onReply` hears of each HTTP reply, and `onPage` gets each good one.
 */
export const readFeed = async (feed, services, { signal, onReply, onPage } = {}) => {
  const source = sourceFor(feed.sourceKey);
  const { service, openingPages } = source;
  const siblings = new AbortController();
  if (signal?.aborted) siblings.abort();
  signal?.addEventListener('abort', () => siblings.abort());
  const call = { service, access: services[service.name], endpoint: source.endpoint(feed) };
  const savedAt = Date.now();
  const reading = { source, feed, updatedAt: new Date(savedAt).toISOString(), tally: emptyTally() };

  const readPage = (pageNo) =>
    fetchPage({ ...call, pageNo, signal: siblings.signal, onReply }, ({ rows, total }, reply) => {
      onPage?.(pageNo, reply.text);
      return { points: rowsToPoints(rows, reading), rowCount: rows.length, total };
    });

  try {
    const points = mergeRepeats(await readEveryPage(readPage, openingPages));
    const { tally } = reading;
    return { points: markIfFrozen(points, tally.rows, feed.providers[0]), savedAt, tally };
  } finally {
    siblings.abort();
  }
};

export const summariseFeed = ({ points, tally: { rows, invalid, leftOut, missingFields } }) =>
  [
    `${rows} rows read`,
    `${points.length} kept`,
    `${invalid} dropped as invalid`,
    leftOut > 0 && `${leftOut} closed or of another operator`,
    rows - invalid - leftOut > points.length &&
      `${rows - invalid - leftOut - points.length} repeated`,
    missingFields.size > 0 && `fields missing: ${Array.from(missingFields).join(' ')}`,
    points[0]?.frozen && `frozen since ${points[0].updatedAt}`,
  ]
    .filter(Boolean)
    .join(', ');

export const explainFailure = (error, { keySetting }) =>
  error instanceof SourceFault ? error.explain(keySetting) : `unexpected ${quoted(error.message)}.`;

/** A garage cell is left unnamed, because it says roughly where the rider is. */
export const nameFeed = ({ sourceKey, kind, area, providers }) =>
  kind === 'car' ? sourceKey : `${sourceKey} ${area.id} ${providers[0].id}`;

/** `readFeed`, with one line in the log whatever the outcome. */
export const fetchFeed = async (feed, services, { signal, onReply }) => {
  try {
    const outcome = await readFeed(feed, services, { signal, onReply });
    log.info(`${nameFeed(feed)}: ${summariseFeed(outcome)}`);
    return outcome;
  } catch (error) {
    const { service } = sourceFor(feed.sourceKey);
    if (!signal.aborted) log.warn(`${nameFeed(feed)}: ${explainFailure(error, service)}`);
    throw error;
  }
};
