import { createClusterer } from '../../domain/map/clustering';
import { hasWalked } from '../../domain/reSearch';
import { selectFix, selectProviders } from './basics';
import { derive, deriveFlat } from './derive';
import { selectQuery } from './query';
import { selectGreyFeeds, selectPoints } from './result';
import { selectLeads } from './rider';
import { selectSelected, selectSheetFix } from './sheet';

export const selectClusterer = derive([selectPoints, selectLeads], createClusterer);

/** The other points under the selected point's marker, at the present zoom. */
export const selectUnderSelected = deriveFlat(
  [selectClusterer, selectSelected, ({ camera }) => camera.view],
  (clusterer, selected, view) =>
    selected ? clusterer.markerOf(selected, view).points.slice(1) : [],
);

/** The searched spot, unless it is where the rider is. */
const selectMarkedSpot = (state) => {
  const { centre, origin } = selectQuery(state);
  const fix = selectFix(state);
  return origin === 'gps' && fix && !hasWalked(centre, fix) ? null : centre;
};

/** All that the map draws. Its markers are worked out by whoever draws it, so that this can wait. */
export const selectScene = deriveFlat([(state) => state], (state) => ({
  providers: selectProviders(state),
  query: selectQuery(state),
  clusterer: selectClusterer(state),
  greyFeeds: selectGreyFeeds(state),
  selected: selectSelected(state),
  fix: selectFix(state),
  sheetFix: selectSheetFix(state),
  markedSpot: selectMarkedSpot(state),
  view: state.camera.view,
  move: state.camera.move,
}));
