import { MINUTE_MS } from './freshness';

const FIRST_REST_MS = 2000;
const QUOTA_REST_MS = 10 * MINUTE_MS;

export const isQuotaSpent = (fault) => fault?.reason === 'quota';

/**
 * How long a feed is left alone after so many failures in a row, since all installs share one
 * quota. A single failure may be chance, so Retry works at once.
 */
export const restAfter = (failures, fault) => {
  if (isQuotaSpent(fault)) return QUOTA_REST_MS;
  return failures < 2 ? 0 : Math.min(FIRST_REST_MS * 2 ** (failures - 2), MINUTE_MS);
};
