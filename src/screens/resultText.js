import { formatRadius } from '../domain/distance';
import { isInKorea } from '../domain/korea';
import { kindsInState } from '../domain/searchResult';
import { widerRadius } from '../domain/userPrefs';
import { formatTime, t } from '../i18n';
import { failureText } from '../state/toasts';

export const offlineText = ({ offlineDataTime }) =>
  offlineDataTime === null
    ? t('offline_empty')
    : t('offline_since', { time: formatTime(offlineDataTime) });

/** Names each kind that failed. Empty if none did. */
export const failedKindsText = (result) => failureText(kindsInState(result, 'failed'));

/** The result in one line. A failure is never put as "no rides". */
export const resultSummary = (result) => {
  const { points, status, query } = result;
  if (points.length > 0)
    return t('found', { count: points.length, radius: formatRadius(query.radiusM) });
  if (status === 'loading') return t('searching');
  if (status === 'offline') return offlineText(result);
  return status === 'ok' ? t('no_rides') : failedKindsText(result);
};

export const widenAction = ({ query }, setRadius) => {
  const wider = isInKorea(query.centre) && widerRadius(query.radiusM);
  return wider
    ? { label: t('widen', { radius: formatRadius(wider) }), run: () => setRadius(wider) }
    : null;
};
