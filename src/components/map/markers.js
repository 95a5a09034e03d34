import { showsAsPoint } from '../../domain/map/clustering';
import { MARKER_SPACING } from '../../domain/map/markerSpacing';
import { t } from '../../i18n';
import { operatorLook } from '../common/operatorLook';
import {
  batteryFigure,
  isReturning,
  offeredBy,
  splitByKind,
  spoken,
  spokenPoint,
} from '../common/pointText';

export const MARKER_SIZE = MARKER_SPACING;

const figureOf = (point, look) => {
  if (isReturning(look)) return '';
  if (point.kind === 'bike') return String(point.availableCount ?? '?');
  if (point.kind === 'scooter') return point.batteryPct === null ? '?' : batteryFigure(point);
  return '';
};

const pointMarker = ({ points, isLead }, { providerOf, minimums, selectedId, isGrey }) => {
  const [point] = points;
  const { id, kind, usable } = point;
  const provider = providerOf(point);
  const grey = isGrey(point);
  const look = { provider, grey, minimum: minimums[kind] };
  const selected = id === selectedId;
  const more = points.filter(
    (other) => other.usable && other.kind === kind && other !== point,
  ).length;
  return {
    testID: `marker-${id}`,
    label: spoken(spokenPoint(point, look), more > 0 && t(`more_${kind}`, { count: more })),
    face:
      usable || selected
        ? {
            shape: 'tag',
            ...operatorLook(provider),
            figure: figureOf(point, look),
            usable,
            grey,
            nearest: isLead,
            selected,
            more,
          }
        : { shape: 'speck', kind, grey, several: false },
  };
};

const unusableGroup = (points, { isGrey }) => ({
  label: spoken(
    t('group_unusable', { count: points.length }),
    points.some(isGrey) && t('old_data'),
  ),
  face: { shape: 'speck', kind: points[0].kind, grey: points.some(isGrey), several: true },
});

/** One kind's part of a group. It has a colour only while all of it is one operator's. */
const bandOf = (points, count, { providerOf, isGrey }) => {
  const [first] = points;
  const isOneOperator = points.every(({ providerId }) => providerId === first.providerId);
  return {
    kind: first.kind,
    count,
    colour: isOneOperator ? operatorLook(providerOf(first)).colour : null,
    grey: points.some(isGrey),
  };
};

const usableGroup = (points, context) => {
  const kinds = splitByKind(points);
  const offers = kinds.map((ofKind) => offeredBy(ofKind, context.minimums));
  const bands = kinds.map((ofKind, index) => bandOf(ofKind, offers[index].count, context));
  const contents = offers.map(({ text }) => text).join(', ');
  return {
    label: spoken(t('group_of', { contents }), bands.some(({ grey }) => grey) && t('old_data')),
    face: { shape: 'group', bands },
  };
};

const groupMarker = ({ key, points }, context) => {
  const usable = points.filter((point) => point.usable);
  return {
    testID: `cluster-${key}`,
    ...(usable.length > 0 ? usableGroup(usable, context) : unusableGroup(points, context)),
  };
};

/**
 * Clusters as `{ id, lat, lng, label, testID, face }` for the map surface, ordered by id. A face's
 * `shape` is 'tag' for one
 * point, 'group' for several usable ones, and 'speck' for what cannot be used.
 */
export const toMarkers = (clusters, { providers, minimums, selectedId, isGrey }) => {
  const providerOf = ({ providerId }) => providers.find(({ id }) => id === providerId);
  const context = { providerOf, minimums, selectedId, isGrey };
  return clusters
    .map((cluster) => ({
      id: cluster.key,
      lat: cluster.lat,
      lng: cluster.lng,
      ...(showsAsPoint(cluster, selectedId) ? pointMarker : groupMarker)(cluster, context),
    }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
};
