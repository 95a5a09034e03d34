import { metresBetween } from '../distance';
import { clustersInView, holderOf, layOut, plot, withMarkerFor } from './markerLayout';
import { ZOOM_STEP } from './markerSpacing';
import { MAX_ZOOM } from './projection';

export { MARKER_SPACING } from './markerSpacing';

const SEARCH_STEP = 0.5;
const LEAST_TAP_GAIN = 1.5;
const MOST_TAP_GAIN = 3;

// A cluster that spreads further is a district, which is better seen on the map than as a list.
const WIDEST_PILE_M = 200;

// Keeps a native map's wobble round a whole zoom from regrouping the markers.
const WOBBLE = 0.02;

const stepOf = (zoom) => Math.floor((zoom + WOBBLE) / ZOOM_STEP) * ZOOM_STEP;

const nextZoom = (zoom) => (Math.floor(zoom / SEARCH_STEP) + 1) * SEARCH_STEP;

/** Whether a cluster is drawn as the point that it stands on, rather than as a group. */
export const showsAsPoint = ({ key, points, isLead }, selectedId) =>
  isLead || key === selectedId || points.length === 1 || (points[0].usable && !points[1].usable);

/**
 * Groups ranked points into markers. `leads`, at most one of each kind, always get their own.
 * A cluster is { key, lat, lng, points, isLead }: `points[0]` is the point that it stands on, `key`
 * is that point's id, and `lat` and `lng` are where it is drawn. The grouping depends on zoom and
 * screen size, never on where the view is, and is worked out only when asked for.
 */
export const createClusterer = (points, leads = []) => {
  const layouts = new Map();
  let plotted;

  const layoutFor = ({ width, height, zoom }, selected) => {
    const step = stepOf(zoom);
    const key = `${step}/${width}/${height}`;
    if (!layouts.has(key)) {
      plotted ??= plot(points, leads);
      layouts.set(key, layOut(plotted, step, { width, height, zoom: step - WOBBLE }));
    }
    return selected ? withMarkerFor(layouts.get(key), selected) : layouts.get(key);
  };

  const clustersIn = (view, selected) => clustersInView(layoutFor(view, selected), view);

  /** The first zoom in a range at which a point's marker shows as that point, or null. */
  const firstZoomShowing = (point, view, from, to) => {
    for (let zoom = from; zoom <= Math.min(to, MAX_ZOOM); zoom = nextZoom(zoom)) {
      const { leads: seated, others } = layoutFor({ ...view, zoom });
      const own = seated.concat(others).find(({ key }) => key === point.id);
      if (own && showsAsPoint(own)) return zoom;
    }
    return null;
  };

  /** `{ type: 'point', point }`, `{ type: 'zoom', centre, zoom }`, `{ type: 'choices', points }` or null. */
  const outcomeOfTap = (key, view, selected) => {
    const cluster = clustersIn(view, selected).find((candidate) => candidate.key === key);
    if (!cluster) return null;
    const [point] = cluster.points;
    if (showsAsPoint(cluster, selected?.id)) return { type: 'point', point };

    const step = stepOf(view.zoom);
    const least = Math.min(step + LEAST_TAP_GAIN, MAX_ZOOM);
    const apart = firstZoomShowing(point, view, least, step + 2 * MOST_TAP_GAIN);
    const zoom = Math.min(apart ?? MAX_ZOOM, step + MOST_TAP_GAIN);
    const isPile =
      apart === null &&
      cluster.points.every((other) => metresBetween(point, other) <= WIDEST_PILE_M);
    return isPile || zoom <= step
      ? { type: 'choices', points: cluster.points }
      : { type: 'zoom', centre: { lat: point.lat, lng: point.lng }, zoom };
  };

  return {
    clustersIn,
    outcomeOfTap,
    /** The cluster that a point has to itself while it is selected. */
    markerOf: (selected, view) => holderOf(layoutFor(view, selected), selected),
  };
};
