// The result as it looks from where the rider stands. A new fix ranks nothing again.
import { fixInRing, latestOf, steadyNearest } from '../../domain/nearest';
import { isFixAway, reSearchMeaning } from '../../domain/reSearch';
import { selectFix } from './basics';
import { derive, deriveFlat, deriveItems } from './derive';
import { selectQuery } from './query';
import { selectFound, selectResult } from './result';

const NOTHING_SHOWN = { cards: {}, offer: null, fixAway: false };

/** What showed just before the latest fix. A new query starts afresh. */
export const selectShownBeforeFix = (state) => {
  const shown = state.location.shownBeforeFix;
  return shown?.query === selectQuery(state) ? shown : NOTHING_SHOWN;
};

/** The fix that the cards measure from, or null for the searched spot. */
export const selectCardFix = (state) => fixInRing(selectFix(state), selectQuery(state));

const selectNearestToSpot = deriveItems([selectResult], ({ kinds }) =>
  Object.fromEntries(Object.entries(kinds).map(([kind, { nearest }]) => [kind, nearest])),
);

/** A point that showed before, as it is now, or null if it will no longer do. */
export const stillUsable = (found, point) => {
  const latest = point && latestOf(found, point);
  return latest?.usable ? latest : null;
};

const selectCardsBeforeFix = derive(
  [selectFound, selectNearestToSpot, (state) => selectShownBeforeFix(state).cards],
  (found, nearest, shown) =>
    Object.entries(nearest).map(([kind, point]) => [
      kind,
      point && (stillUsable(found, shown[kind]) ?? point),
    ]),
);

/** By kind, the point on its Nearest card, or null. */
export const selectCards = deriveItems(
  [selectFound, selectNearestToSpot, selectCardsBeforeFix, selectCardFix],
  (found, nearestToSpot, before, fix) =>
    fix
      ? Object.fromEntries(
          before.map(([kind, point]) => [kind, point && steadyNearest(found, point, fix)]),
        )
      : nearestToSpot,
);

/** The cards' points that get a marker of their own. One beyond the radius is only named. */
export const selectLeads = deriveFlat([selectCards, selectResult], (cards, { kinds }) =>
  Object.values(cards).filter((point) => point && !kinds[point.kind].beyond),
);

export const selectFixAway = (state) =>
  isFixAway(selectFix(state), selectQuery(state).centre, selectShownBeforeFix(state).fixAway);

export const selectReSearchMeaning = derive(
  [
    ({ location }) => location.grantedSinceSearch,
    selectFix,
    selectFixAway,
    ({ camera }) => camera.mapCentre,
    (state) => selectQuery(state).centre,
  ],
  (grantedSinceSearch, fix, fixAway, mapCentre, queryCentre) =>
    reSearchMeaning({ grantedSinceSearch, fix, fixAway, mapCentre, queryCentre }),
);
