// What the app does by itself when derived state changes. None depends on another, or on their order.
import { cameraToFrame } from '../domain/map/openingView';
import { OCCASIONS, refresh } from './acts/refreshing';
import { deriveFlat } from './selectors/derive';
import { selectPlan, selectQuery } from './selectors/query';
import { selectResult } from './selectors/result';
import { selectSheet } from './selectors/sheet';

const loadNewFeeds = (app, plan) => {
  plan.forEach(app.feedCache.restore);
  refresh(app, OCCASIONS.newPlan);
};

const selectFaults = deriveFlat([selectResult], ({ failures, feeds }) =>
  failures.length > 0
    ? feeds.flatMap(({ fault, loading }) => (fault && !loading ? [fault] : []))
    : [],
);

/** Announces each failed fetch once, and takes the toast away when nothing is failing. */
const toastFaults = (app, faults, announced) => {
  if (faults.some((fault) => !announced.has(fault))) app.toasts.show({ type: 'failures' });
  faults.forEach((fault) => announced.add(fault));
  const isToasting = app.read(({ toasts }) => toasts.toast?.type === 'failures');
  if (isToasting && faults.length === 0) app.toasts.dismiss();
};

// Not the cards' points, which follow the rider: a walk must not move the map.
const selectNearestInRing = deriveFlat([selectResult], ({ kinds }) =>
  Object.values(kinds).flatMap(({ nearest, beyond }) => (nearest && !beyond ? [nearest] : [])),
);

const selectFrame = deriveFlat(
  [
    ({ camera }) => camera.framing,
    ({ camera }) => camera.covers,
    (state) => selectQuery(state).centre,
    ({ camera }) => camera.move.id,
    selectNearestInRing,
  ],
  (framing, covers, centre, moveId, leads) => framing && { covers, centre, moveId, leads },
);

const keepLeadsInView = (app, frame) => {
  const view = app.read(({ camera }) => camera.view);
  const wider = frame && cameraToFrame(view, frame);
  if (wider) app.camera.jumpTo(wider);
};

/** So that a sheet whose pile has emptied does not come back when the pile does. */
const forgetDeadSheet = (app, liveSheet) => {
  if (liveSheet !== app.read(({ sheet }) => sheet.shown)) app.sheet.show(liveSheet);
};

/** Runs until the returned clean-up is called. */
export const startReactions = (app) => {
  const announced = new WeakSet();
  const watch = (selector, react) =>
    app.state.subscribe(selector, (value) => react(app, value), { fireImmediately: true });
  const stops = [
    watch(selectPlan, loadNewFeeds),
    watch(selectFaults, (_, faults) => toastFaults(app, faults, announced)),
    watch(selectFrame, keepLeadsInView),
    watch(selectSheet, forgetDeadSheet),
  ];
  return () => stops.forEach((stop) => stop());
};
