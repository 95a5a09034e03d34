import { formatDistance } from '../../domain/distance';
import { formatDate, formatTime, localName, t } from '../../i18n';

export const distanceText = (metres) => formatDistance(metres, t('unit_gap'));

export const radiusText = (metres) => distanceText(metres).replace('.0', '');

// Rounded down, so that a scooter under the usable 10% never reads as 10%.
export const batteryFigure = ({ batteryPct }) => `${Math.floor(batteryPct)}%`;

export const pointTitle = (point, provider) => point.name ?? localName(provider);

/** The figure that decides, in words. Unknown is never shown as 0, and a garage has none. */
export const figureText = (point) => {
  const { kind, availableCount, batteryPct } = point;
  if (kind === 'car') return null;
  if (kind === 'scooter') {
    return batteryPct === null
      ? t('battery_unknown')
      : t('battery', { percent: batteryFigure(point) });
  }
  return availableCount === null ? t('bikes_unknown') : t('bikes', { count: availableCount });
};

/** What else is known of a place: its docks or its address. */
export const detailText = ({ dockCount, address }) =>
  dockCount === null ? address : t('docks', { count: dockCount });

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const spoken = (...parts) => parts.filter(Boolean).join(', ');

export const dataTimeText = ({ frozen, updatedAt }) =>
  frozen
    ? t('frozen_since', { date: formatDate(updatedAt) })
    : t('updated', { time: formatTime(updatedAt) });

export const spokenPoint = (point, provider, grey) =>
  spoken(
    localName(provider),
    point.name,
    dotted(figureText(point), detailText(point)),
    !point.usable && t('not_usable'),
    grey && t('old_data'),
  );
