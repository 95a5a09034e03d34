import { formatDate, formatTime, localName, t } from '../../i18n';

// Rounded down, so that a scooter under the usable 10% never reads as 10%.
export const batteryFigure = ({ batteryPct }) => `${Math.floor(batteryPct)}%`;

export const pointTitle = (point, provider) => point.name ?? localName(provider);

/** What can be had there. Unknown is never shown as 0. */
export const availabilityText = (point) => {
  if (point.kind === 'car') return point.address ?? t('kind_car');
  if (point.kind === 'scooter') {
    return point.batteryPct === null
      ? t('battery_unknown')
      : t('battery', { percent: batteryFigure(point) });
  }
  const { availableCount, dockCount } = point;
  const bikes =
    availableCount === null ? t('bikes_unknown') : t('bikes', { count: availableCount });
  return dockCount === null ? bikes : `${bikes} · ${t('docks', { count: dockCount })}`;
};

export const dataTimeText = ({ frozen, updatedAt }) =>
  frozen
    ? t('frozen_since', { date: formatDate(updatedAt) })
    : t('updated', { time: formatTime(updatedAt) });

export const isGrey = ({ stale, frozen }) => Boolean(stale || frozen);

export const spokenPoint = (point, provider, grey = isGrey(point)) =>
  [
    localName(provider),
    point.name,
    availabilityText(point),
    !point.usable && t('not_usable'),
    grey && t('old_data'),
  ]
    .filter(Boolean)
    .join(', ');
