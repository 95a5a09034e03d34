// A point's `look` is `{ provider, grey, minimum }`, where the minimum is the rider's for its kind.
import { formatDistance } from '../../domain/distance';
import { RETURNING } from '../../domain/filters';
import { KINDS } from '../../domain/kinds';
import { isUsable } from '../../domain/mobilityPoint';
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

export const isReturning = ({ minimum }) => minimum === RETURNING;

/** Why a point that others could use will not do for this rider, or null. */
export const shortfallText = (point, { minimum }) =>
  !point.usable && isUsable(point) ? t(`under_${point.kind}`, { minimum }) : null;

export const spokenPoint = (point, look) =>
  spoken(
    localName(look.provider),
    point.name,
    dotted(figureText(point), detailText(point)),
    !point.usable && (shortfallText(point, look) ?? t('not_usable')),
    look.grey && t('old_data'),
  );

const COUNTED_AS = { bike: 'stations', scooter: 'scooters', car: 'garages' };

/** What one kind's usable points offer: their bikes, unless one is being returned, or else them. */
export const offeredBy = (points, minimums) => {
  const [{ kind }] = points;
  const places = t(COUNTED_AS[kind], { count: points.length });
  if (kind !== 'bike' || minimums.bike === RETURNING) return { count: points.length, text: places };
  const count = points.reduce((sum, { availableCount }) => sum + availableCount, 0);
  return { count, text: t('bikes', { count }), places };
};

export const splitByKind = (points) =>
  KINDS.map((kind) => points.filter((point) => point.kind === kind)).filter(
    ({ length }) => length > 0,
  );

/** Usable points in words, with the figures that their marker shows. */
export const contentsText = (points, minimums) =>
  splitByKind(points)
    .map((ofKind) => offeredBy(ofKind, minimums))
    .map(({ text, places }) => (places ? t('bikes_at', { bikes: text, stations: places }) : text))
    .join(', ');
