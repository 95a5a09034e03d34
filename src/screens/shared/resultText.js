import { radiusText } from '../../components/common/pointText';
import { isInKorea } from '../../domain/korea';
import { kindsInState } from '../../domain/searchResult';
import { formatTime, localName, t } from '../../i18n';

export const offlineText = ({ offlineDataTime }) =>
  offlineDataTime === null
    ? t('offline_empty')
    : t('offline_since', { time: formatTime(offlineDataTime) });

/** Names each kind or operator that failed. Empty if none did. */
export const failureText = ({ failures }) =>
  failures
    .map(({ kind, provider }) =>
      provider ? t('failed_operator', { name: localName(provider) }) : t(`failed_${kind}`),
    )
    .join('\n');

export const noDataText = (result) =>
  kindsInState(result, 'noData').length > 0 ? t('no_bike_data') : '';

export const isUncovered = (result) =>
  kindsInState(result, 'uncovered').length === result.query.kinds.length;

/** The result in one line. Neither a failure nor missing data is ever put as "no rides". */
export const resultSummary = (result) => {
  const { points, status, query } = result;
  if (points.length > 0)
    return t('found', { count: points.length, radius: radiusText(query.radiusM) });
  if (status === 'loading') return t('searching');
  if (status === 'offline') return offlineText(result);
  if (isUncovered(result)) return t(isInKorea(query.centre) ? 'no_coverage' : 'outside_korea');
  return failureText(result) || noDataText(result) || t('no_rides');
};

export const ageText = (minutes) => {
  if (!Number.isFinite(minutes)) return t('old_data');
  if (minutes < 60) return t('minutes_ago', { count: minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('hours_ago', { count: hours })
    : t('days_ago', { count: Math.floor(hours / 24) });
};
