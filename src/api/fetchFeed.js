import { markIfFrozen } from '../domain/frozenFeed';
import { log } from '../utils/log';
import { explainFailure, nameFeed, summariseFeed } from './feedReport';
import { refuseFalseEnd, refuseLostStations, refuseRepeatedPage } from './holes';
import { openPageStore } from './keptPages';
import { MAX_WAIT_MS } from './limits';
import { pagesFilledBy, readEveryPage, sumOfRows } from './paging';
import { emptyTally, rowsToPoints, sumOfTallies } from './rowsToPoints';
import { fetchPage } from './servicePage';
import { sourceFor } from './sources';

const isoTime = (ms) => new Date(ms).toISOString();

/** The whole feed is as old as its oldest page. */
const joinPages = (feed, pages) => {
  const savedAt = Math.min(...pages.map(({ askedAt }) => askedAt));
  const updatedAt = isoTime(savedAt);
  // Scooters move between pages while they are read, so the later sighting wins.
  const byId = new Map();
  pages.forEach(({ points, askedAt }) =>
    points.forEach((point) =>
      byId.set(point.id, askedAt === savedAt ? point : { ...point, updatedAt }),
    ),
  );
  const tally = sumOfTallies(pages.map((page) => page.tally));
  tally.repeated = pages.reduce((sum, { points }) => sum + points.length, 0) - byId.size;
  const points = markIfFrozen(Array.from(byId.values()), tally.rows, feed.providers[0]);
  return { points, savedAt, tally };
};

/** `fetchFeed` without the log. `onPage(pageNo, text)` also gets each good reply. */
export const readFeed = async (feed, services, options = {}) => {
  const { signal, onReply, onPage, previous, keptPages } = options;
  const { giveUpAt = performance.now() + MAX_WAIT_MS } = options;
  const source = sourceFor(feed.sourceKey);
  const { service, openingPages = pagesFilledBy(previous) } = source;

  const requests = new AbortController();
  // The signal outlives every read, and a listener left on it would keep this one's points.
  const cancel = () => {
    requests.abort();
    signal?.removeEventListener('abort', cancel);
  };
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);
  const store = openPageStore(keptPages ?? new Map(), feed.key, cancel);

  const askedAt = Date.now();
  const call = {
    service,
    access: services[service.name],
    endpoint: source.endpoint(feed),
    signal: requests.signal,
    giveUpAt,
    mayRetry: () => !store.hasFailed(),
    onReply,
  };
  const readPage = (pageNo) =>
    fetchPage({ ...call, pageNo }, ({ rows, ...totals }, reply) => {
      onPage?.(pageNo, reply.text);
      const tally = emptyTally();
      const points = rowsToPoints(rows, { source, feed, updatedAt: isoTime(askedAt), tally });
      return { ...totals, rowCount: rows.length, points, tally, askedAt };
    });

  try {
    const pages = await readEveryPage((pageNo) => store.page(pageNo, readPage), openingPages);
    await refuseFalseEnd(call, sumOfRows(pages), (endpoint) => fetchPage({ ...call, endpoint }));
    const outcome = joinPages(feed, pages);
    refuseRepeatedPage(outcome.tally);
    refuseLostStations(feed, outcome.points, previous);
    store.drop();
    return outcome;
  } catch (fault) {
    if (keptPages && !fault.spoilsPages) store.keep();
    else store.drop();
    // The kept pages may be what disagrees with the new ones, so the verdict waits for a clean read.
    if (fault.spoilsPages && store.inherited) {
      return readFeed(feed, services, { ...options, giveUpAt });
    }
    throw fault;
  }
};

/**
 * Reads every page of a feed, and logs one line. Resolves with `{ points, savedAt, tally }`, or
 * rejects with a SourceFault if any page fails or the list has a hole. Every option is optional:
 * - `signal` cancels the read, and `onReply` hears of each HTTP reply.
 * - `previous` is the feed's last good `{ points, savedAt }`, which says how long a list to expect.
 * - `keptPages` is a Map that the caller makes once and always passes. The pages of a failed read
 *   wait there for a retry.
 */
export const fetchFeed = async (feed, services, options = {}) => {
  try {
    const outcome = await readFeed(feed, services, options);
    log.info(`${nameFeed(feed)}: ${summariseFeed(outcome)}`);
    return outcome;
  } catch (error) {
    const { service } = sourceFor(feed.sourceKey);
    if (!options.signal?.aborted) log.warn(`${nameFeed(feed)}: ${explainFailure(error, service)}`);
    throw error;
  }
};
