import { markIfFrozen } from '../domain/frozenFeed';
import { log } from '../utils/log';
import { startStopwatch } from '../utils/stopwatch';
import { explainFailure, nameFeed, summariseFeed } from './feedReport';
import { MAX_WAIT_MS, PAGE_ROWS } from './limits';
import { endsEarly, pagesFilledBy, readEveryPage, rowsDue, sumOfRows } from './paging';
import { objectionTo } from './replyRules';
import { emptyTally, rowsToPoints } from './rowsToPoints';
import { fetchPage } from './servicePage';
import { sourceFor } from './sources';

/** Each id counts once. Scooters move between pages while they are read, so the later sighting wins. */
const joinPages = (pages) => {
  const byId = new Map();
  let crossed = 0;
  for (const { points } of pages) {
    if (byId.size > 0) crossed += points.filter(({ id }) => byId.has(id)).length;
    points.forEach((point) => byId.set(point.id, point));
  }
  const repeated = pages.reduce((sum, { points }) => sum + points.length, 0) - byId.size;
  return { points: Array.from(byId.values()), repeated, crossed };
};

/** Repeats that swell a page past the rows asked for take up no place in the service's list. */
const rowCountOf = (rows, points) =>
  rows.length > PAGE_ROWS ? rows.length - joinPages([{ points }]).repeated : rows.length;

/** Reads every page once, and gives the reply that replyRules.js describes. */
const readReply = async (feed, call, { expectedRows, keepsTexts }) => {
  const source = sourceFor(feed.sourceKey);
  const age = startStopwatch();
  const updatedAt = new Date().toISOString();
  const tally = emptyTally();

  const readPage = (pageNo) =>
    fetchPage({ ...call, pageNo }, ({ rows, ...totals }, { text }) => {
      const points = rowsToPoints(rows, { source, feed, updatedAt, tally });
      return { ...totals, rowCount: rowCountOf(rows, points), points, ...(keepsTexts && { text }) };
    });
  const pages = await readEveryPage(readPage, source.openingPages ?? pagesFilledBy(expectedRows));
  const { points, repeated, crossed } = joinPages(pages);

  return {
    kind: feed.kind,
    points: markIfFrozen(points, tally.rows - repeated, feed.providers[0]),
    tally: { ...tally, repeated },
    rowsRead: sumOfRows(pages) - crossed,
    rowsDue: rowsDue(pages),
    endsEarly: await endsEarly(call, sumOfRows(pages)),
    age,
    texts: pages.map(({ text }) => text),
  };
};

/** `fetchFeed` without the log. With `keepsTexts`, the outcome's `texts` are its pages as they came. */
export const readFeed = async (feed, services, options = {}) => {
  const { signal, onReply, history } = options;
  const { service, endpoint } = sourceFor(feed.sourceKey);
  const requests = new AbortController();
  const cancel = () => requests.abort();
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);

  const call = {
    service,
    access: services[service.name],
    endpoint: endpoint(feed),
    signal: requests.signal,
    giveUpAt: performance.now() + MAX_WAIT_MS,
    onReply,
  };
  const read = async (isFirst) => {
    const reply = await readReply(feed, call, options);
    const objection = objectionTo(reply, history);
    if (!objection) return reply;
    if (isFirst && objection.readsAgain) return read(false);
    throw objection.fault;
  };

  try {
    return await read(true);
  } finally {
    // Once one page has failed, the others are of no use.
    cancel();
    signal?.removeEventListener('abort', cancel);
  }
};

/**
 * Reads every page of a feed, and logs one line. Resolves with `{ points, tally, age }`, where
 * `age()` gives the ms since the pages were asked for. Rejects with a SourceFault if a page fails or
 * the reply breaks a rule. Every option is optional:
 * - `signal` cancels the read, and `onReply` hears of each HTTP reply.
 * - `expectedRows` says how many pages to ask for at once.
 * - `history` is what the reply is held against; see replyRules.js.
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
