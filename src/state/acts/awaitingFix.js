// Every wait for the rider's position: how it begins, and each way in which it ends.
import { LONG_ABSENCE_MS, hasLeftOwnRing, hasMovedOn } from '../../domain/reSearch';
import { after } from '../../utils/timing';
import {
  selectFirstSearchHeld,
  selectFix,
  selectLocationOff,
  selectTouchedSince,
  selectTouches,
} from '../selectors/basics';
import { selectQuery } from '../selectors/query';
import { selectCards, selectFixAway } from '../selectors/rider';
import { selectOffer } from '../selectors/sheet';
import { glance } from './refreshing';
import { moveAndSearch, searchMapCentre } from './searching';

/** How long a wait may hold its work. */
export const FIX_WAIT_MS = 2000;

const always = () => true;

/**
 * What a fix can be awaited for. When it comes, the app searches there if it `movesSearch` and the
 * rider has not touched the map meanwhile. Otherwise, the app does the wait's `heldWork`, as it
 * also does if the fix is overdue or location is off. A wait lasts until a fix, or any search.
 */
const PURPOSES = {
  // The launch. Saved points show meanwhile.
  firstSearch: { movesSearch: always, heldWork: searchMapCentre },
  // The rider asked to be found, or the first search has gone ahead without them.
  recentre: { movesSearch: always },
  longAbsence: { movesSearch: hasMovedOn, heldWork: glance },
  shortAbsence: { movesSearch: hasLeftOwnRing },
};

const selectWait = ({ fixWait }) => fixWait;

const endWithoutMoving = (app) => {
  const { purpose } = app.read(selectWait);
  PURPOSES[purpose]?.heldWork?.(app);
  app.fixWait.end();
};

/** The first search, if it is still held, already waits for the same thing. */
export const awaitRecentre = (app) => {
  const purpose = app.read(selectFirstSearchHeld) ? 'firstSearch' : 'recentre';
  app.fixWait.begin(purpose, app.read(selectTouches));
};

/** `leftAt` is the rider's fix when they left the app, or null. */
export const onReturnToApp = (app, absentMs, leftAt) => {
  if (app.read(selectFirstSearchHeld)) return;
  const begin = (purpose) => app.fixWait.begin(purpose, app.read(selectTouches), leftAt);
  if (absentMs >= LONG_ABSENCE_MS) return begin('longAbsence');
  if (app.read(selectWait).purpose === null) begin('shortAbsence');
  glance(app);
};

/** Across a gap between fixes, what the last one showed still counts. */
const selectShownFromFix = (state) =>
  selectFix(state)
    ? {
        query: selectQuery(state),
        cards: selectCards(state),
        offer: selectOffer(state),
        fixAway: selectFixAway(state),
      }
    : state.location.shownBeforeFix;

/** `coords` is null once the last position is too old. */
export const onPosition = (app, coords) => {
  app.location.takeCoords(coords, app.read(selectShownFromFix));

  const fix = app.read(selectFix);
  const { purpose, leftAt } = app.read(selectWait);
  if (!fix || purpose === null) return;
  const touched = app.read((state) => selectTouchedSince(state, state.fixWait));
  if (!touched && PURPOSES[purpose].movesSearch(app.read(selectQuery), leftAt, fix)) {
    moveAndSearch(app, fix, 'gps');
  } else endWithoutMoving(app);
};

/** The app goes on, and a fix that comes later still counts. */
const onFixOverdue = (app) => {
  const { purpose, touchesBefore } = app.read(selectWait);
  PURPOSES[purpose].heldWork(app);
  // That search has ended the wait, and the rider has still to be found.
  if (purpose === 'firstSearch') app.fixWait.begin('recentre', touchesBefore);
};

/** Starts the clock on a wait that holds work, and returns what stops it. */
export const timeWait = (app, purpose) =>
  PURPOSES[purpose]?.heldWork && after(FIX_WAIT_MS, () => onFixOverdue(app));

/** Once the permission has been read. A search of the rider's position cannot outlive it. */
export const onAccessRead = (app) => {
  if (!app.read(selectLocationOff)) return;
  if (app.read(selectQuery).origin === 'gps') searchMapCentre(app);
  else endWithoutMoving(app);
};
