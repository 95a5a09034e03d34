import { kindsInState } from '../../domain/searchResult';
import { asTopic, formatTime, localName, t } from '../../i18n';

export const offlineText = ({ offlineDataTime }) =>
  offlineDataTime === null
    ? t('offline_empty')
    : t('offline_since', { time: formatTime(offlineDataTime) });

const failureLine = ({ kind, provider, quotaSpent }) => {
  const what = provider
    ? t('failed_operator', { kind: t(`kind_${kind}`), name: localName(provider) })
    : t(`failed_${kind}`);
  return quotaSpent ? t('failed_for_quota', { what }) : what;
};

/** Names each kind that failed. Empty if none did. */
export const failureText = ({ failures }) => failures.map(failureLine).join('\n');

export const canRetry = ({ failures }) => failures.some(({ quotaSpent }) => !quotaSpent);

/** A kind's state, where a failure may also be 'quota', or 'queued' for a retry. */
export const troubleOf = ({ kinds, failures, feeds }, kind) => {
  const state = kinds[kind]?.state;
  const isOwn = (one) => one.kind === kind;
  if (state !== 'failed' && state !== 'offline') return state;
  if (feeds.some((feed) => isOwn(feed) && feed.queued)) return 'queued';
  return state === 'failed' && !canRetry({ failures: failures.filter(isOwn) }) ? 'quota' : state;
};

export const leftOutText = (operators) =>
  t('left_out', { name: asTopic(operators.map(localName).join(t('name_joiner'))) });

export const noDataText = (result) =>
  kindsInState(result, 'noData').length > 0 ? t('no_bike_data') : '';

/** Why the result is not whole, or '' if it is. */
export const troubleText = (result) => {
  if (result.status === 'loading') return t('searching');
  return result.status === 'offline'
    ? offlineText(result)
    : failureText(result) || noDataText(result);
};

export const ageText = (minutes) => {
  if (!Number.isFinite(minutes)) return t('old_data');
  if (minutes < 60) return t('minutes_ago', { count: minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('hours_ago', { count: hours })
    : t('days_ago', { count: Math.floor(hours / 24) });
};
