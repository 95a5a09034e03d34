import { MARKER_SPACING } from '../../domain/clustering';
import { KINDS } from '../../domain/kinds';
import { t } from '../../i18n';
import { batteryFigure, isGrey, spokenPoint } from '../common/pointText';
import { serviceLook } from '../common/serviceLook';

export const MARKER_SIZE = MARKER_SPACING;

const figureOf = (point) => {
  if (point.kind === 'bike') return String(point.availableCount ?? '?');
  if (point.kind === 'scooter') return point.batteryPct === null ? '?' : batteryFigure(point);
  return '';
};

const pointMarker = (point, provider, selected) => ({
  testID: `marker-${point.id}`,
  label: spokenPoint(point, provider),
  face: {
    ...serviceLook(provider),
    figure: figureOf(point),
    usable: point.usable,
    grey: isGrey(point),
    selected,
  },
});

const clusterMarker = ({ key, points }) => {
  const kinds = KINDS.filter((kind) => points.some((point) => point.kind === kind));
  const count = points.length;
  return {
    testID: `cluster-${key}`,
    label: t('cluster_label', { count, kinds: kinds.map((kind) => t(`kind_${kind}`)).join(', ') }),
    face: {
      kinds: kinds.join(),
      figure: t('cluster_count', { count }),
      usable: points.some(({ usable }) => usable),
      grey: points.every(isGrey),
    },
  };
};

/**
 * Clusters as plain data for the map surface, ordered by id. A face holds only primitives, so an
 * unchanged marker does not render again. A cluster that holds the selected point shows as it.
 */
export const toMarkers = (clusters, providers, selectedId) =>
  clusters
    .map((cluster) => {
      const { key, lat, lng, points } = cluster;
      const selected = points.find(({ id }) => id === selectedId);
      const point = selected ?? (points.length === 1 ? points[0] : null);
      const marker = point
        ? pointMarker(
            point,
            providers.find(({ id }) => id === point.providerId),
            point === selected,
          )
        : clusterMarker(cluster);
      if (point) marker.face.others = points.length - 1;
      return { id: key, lat, lng, ...marker };
    })
    .sort((a, b) => (a.id < b.id ? -1 : 1));
