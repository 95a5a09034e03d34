import { inOwnTurn, pause } from '../utils/timing';
import { fetchText } from './httpClient';
import { MAX_ROWS, MAX_WAIT_MS } from './limits';
import { faultWithoutCode, isSuccess, parseDocument } from './replyDocument';
import { SourceFault } from './sourceFault';

/** The page in a reply. Anything but a successful list throws a SourceFault. */
const readReply = (service, reply) => {
  const page = service.readPage(parseDocument(reply.text));
  if (!page || !isSuccess(reply.status)) throw faultWithoutCode(reply);
  if (Math.max(page.rows.length, page.total) > MAX_ROWS) {
    throw new SourceFault('tooLarge', `over ${MAX_ROWS} rows`);
  }
  return page;
};

/**
 * Fetches one page and hands it to `take` in a turn of the event loop of its own. A passing fault is
 * retried for this page alone, to spare the quota, until `giveUpAt`, a time on `performance.now()`.
 */
export const fetchPage = async (call, take = (page) => page) => {
  const { service, access, endpoint, pageNo, signal, onReply } = call;
  const { giveUpAt = performance.now() + MAX_WAIT_MS } = call;
  if (!access.key) throw new SourceFault('missingKey');
  const { url, params } = service.request(access, endpoint, pageNo);
  const timeLeft = () => giveUpAt - performance.now();

  const attempt = async (earlierFaults) => {
    try {
      const reply = await fetchText(url, { params, signal, waitMs: timeLeft(), onReply });
      return await inOwnTurn(() => take(readReply(service, reply), reply));
    } catch (fault) {
      const waitMs = fault instanceof SourceFault ? fault.waitBeforeRetry(earlierFaults) : null;
      if (waitMs === null || waitMs >= timeLeft() || signal?.aborted) throw fault;
      await pause(waitMs);
      if (signal?.aborted) throw fault;
      return attempt([...earlierFaults, fault]);
    }
  };
  return attempt([]);
};
