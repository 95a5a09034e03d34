import { inOwnTurn, pause } from '../utils/timing';
import { fetchText } from './httpClient';
import { MAX_ROWS } from './limits';
import { faultWithoutCode, isSuccess, parseDocument } from './replyDocument';
import { SourceFault } from './sourceFault';

/** A reply's `{ rows, total }`. Anything but a successful list throws a SourceFault. */
const readReply = (service, reply) => {
  const page = service.readPage(parseDocument(reply.text));
  if (!page || !isSuccess(reply.status)) throw faultWithoutCode(reply);
  if (Math.max(page.rows.length, page.total) > MAX_ROWS) {
    throw new SourceFault('tooLarge', `over ${MAX_ROWS} rows`);
  }
  return page;
};

/**
 * Fetches one page and hands it to `use` in a turn of the event loop of its own.
 * A passing fault is retried once, for this page alone, to spare the quota.
 */
export const fetchPage = async ({ service, access, endpoint, pageNo, signal, onReply }, use) => {
  if (!access.key) throw new SourceFault('missingKey');
  const { url, params } = service.request(access, endpoint, pageNo);

  const attempt = async () => {
    const reply = await fetchText(url, { params, signal, onReply });
    return inOwnTurn(() => use(readReply(service, reply), reply));
  };
  try {
    return await attempt();
  } catch (fault) {
    if (fault.retryAfterMs === undefined || signal?.aborted) throw fault;
    await pause(fault.retryAfterMs);
    if (signal?.aborted) throw fault;
    return attempt();
  }
};
