import { feelTap } from '../device/haptics';

/** What the rider has picked on the map, and the sheet that shows it. */
export const createSelection = (store, { search, viewport }) => {
  let untouched = () => true;

  const open = (point, zoom) => {
    untouched = viewport.watchForTouch();
    store.setState({ sheet: { type: 'point', point, zoom } });
    search.refresh();
  };

  /** For a point that may lie inside a cluster. */
  const showPoint = (point) => {
    const { clusterer, view } = store.getState();
    open(point, clusterer.zoomToSingleOut(point, view));
  };

  const pressMarker = (key) => {
    const { clusterer, view } = store.getState();
    const cluster = clusterer.clustersIn(view).find((candidate) => candidate.key === key);
    if (!cluster) return;
    feelTap();
    viewport.touch();
    if (cluster.points.length === 1) {
      open(cluster.points[0]);
      return;
    }
    const split = clusterer.cameraToSplit(cluster, view);
    const ids = cluster.points.map(({ id }) => id);
    store.setState({ sheet: split ? null : { type: 'choices', ids } });
    if (split) viewport.moveTo(split.centre, split.zoom);
    else search.refresh();
  };

  const revealSelected = (inset) => {
    const { sheet, view } = store.getState();
    if (sheet?.type !== 'point' || !untouched()) return;
    viewport.reveal(sheet.point, sheet.zoom ?? view.zoom, inset);
  };

  return {
    pressMarker,
    showPoint,
    revealSelected,
    closeSheet: () => store.setState({ sheet: null }),
  };
};
