import { log } from '../../utils/log';
import { whenIdle } from '../../utils/timing';
import { fetchText } from '../httpClient';
import { MAX_CONFIG_BYTES } from '../limits';
import { readRegionConfigText } from './regionConfigReader';
import { faultWithoutCode, isSuccess } from '../replyDocument';

const LOGGED_PROBLEMS = 20;

/** The hosted RegionConfig with the text it came from, or null if there is no usable one. */
export const fetchRegionConfig = async (url, signal) => {
  try {
    const reply = await fetchText(url, { signal, maxBytes: MAX_CONFIG_BYTES });
    if (!isSuccess(reply.status)) throw faultWithoutCode(reply);
    // Checking it would hold up the first search's replies, which come at the same moment.
    await whenIdle();
    const { config, problems } = readRegionConfigText(reply.text);
    problems.slice(0, LOGGED_PROBLEMS).forEach((problem) => log.warn(`Region config: ${problem}`));
    return config && { config, text: reply.text };
  } catch (fault) {
    if (!signal.aborted) log.warn(`Region config: ${fault.message}.`);
    return null;
  }
};
