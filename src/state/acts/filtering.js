import { feelRefusal, feelTap } from '../../device/haptics';
import { metresBetween } from '../../domain/distance';
import { DEFAULT_FILTERS, RETURNING, isOperatorOn } from '../../domain/filters';
import { kindsAfterToggle } from '../../domain/kinds';
import { t } from '../../i18n';
import {
  selectFilters,
  selectOperatorsInReach,
  selectOperatorsOn,
  selectQuery,
} from '../selectors/query';
import { selectSheet } from '../selectors/sheet';
import { OCCASIONS, refresh } from './refreshing';
import { trackUsage } from './usage';

const refuse = (app, textKey) => {
  feelRefusal();
  app.toasts.show({ type: 'message', text: t(textKey) });
};

/** Brings the new nearest rides into view, unless the rider has panned or is looking at a point. */
const showWhatChanged = (app) => {
  const mapCentre = app.read(({ camera }) => camera.mapCentre);
  const hasPanned = metresBetween(mapCentre, app.read(selectQuery).centre) > 1;
  if (!hasPanned && !app.read(selectSheet)?.point) app.camera.resumeFraming();
};

/** Changes the kinds, and brings up to date the feeds of any that this turns on. */
const changeKinds = (app, enabledKinds) => {
  const onBefore = app.read(selectQuery).kinds;
  app.prefs.change(() => ({ enabledKinds }));
  const turnedOn = enabledKinds.filter((kind) => !onBefore.includes(kind));
  if (turnedOn.length > 0) refresh(app, OCCASIONS.tap, ({ kind }) => turnedOn.includes(kind));
};

export const toggleKind = (app, kind) => {
  const enabledKinds = kindsAfterToggle(app.read(selectQuery).kinds, kind);
  if (!enabledKinds) return refuse(app, 'keep_one_kind');
  feelTap();
  changeKinds(app, enabledKinds);
  showWhatChanged(app);
  trackUsage(app, 'filter', { kind, on: enabledKinds.includes(kind) });
};

/** Changes the stored filters, and brings up to date the feeds of any operator that this turns on. */
const changeFilters = (app, changeOf) => {
  const onBefore = app.read(selectOperatorsOn);
  app.filters.change(changeOf);
  const turnedOn = app.read(selectOperatorsOn).filter((provider) => !onBefore.includes(provider));
  if (turnedOn.length === 0) return;
  refresh(app, OCCASIONS.tap, ({ providers }) => providers.some((one) => turnedOn.includes(one)));
};

const turnOperatorsOn = (app, ids) =>
  changeFilters(app, ({ offOperators }) => ({
    offOperators: offOperators.filter((id) => !ids.includes(id)),
  }));

export const toggleOperator = (app, { id, kind }) => {
  const isAnother = (other) => other.kind === kind && other.id !== id;
  if (!isOperatorOn(app.read(selectFilters), id)) turnOperatorsOn(app, [id]);
  else if (!app.read(selectOperatorsOn).some(isAnother)) return refuse(app, 'keep_one_operator');
  else changeFilters(app, ({ offOperators }) => ({ offOperators: [...offOperators, id] }));
  feelTap();
  showWhatChanged(app);
};

export const setMinimum = (app, kind, minimum) => {
  if (kind === 'bike' && minimum === RETURNING) app.returning.begin();
  else {
    changeFilters(app, ({ minimums }) => ({ minimums: { ...minimums, [kind]: minimum } }));
    if (kind === 'bike') app.returning.end();
  }
  showWhatChanged(app);
};

export const resetFilters = (app) => {
  app.returning.end();
  changeFilters(app, () => DEFAULT_FILTERS);
  showWhatChanged(app);
};

/** Clears what is set for these kinds here, and leaves the rider's other filters. */
export const clearFiltersOf = (app, kinds) => {
  const isCleared = ({ kind }) => kinds.includes(kind);
  const operators = app.read(selectOperatorsInReach).filter(isCleared);
  for (const [kind, minimum] of Object.entries(DEFAULT_FILTERS.minimums)) {
    if (isCleared({ kind })) setMinimum(app, kind, minimum);
  }
  turnOperatorsOn(
    app,
    operators.map(({ id }) => id),
  );
  showWhatChanged(app);
};

/** Turns on whatever a place that the rider has picked needs, in order to show. */
export const admit = (app, { kind, providerId }) => {
  const { kinds, filters } = app.read(selectQuery);
  if (!kinds.includes(kind)) changeKinds(app, kindsAfterToggle(kinds, kind));
  if (!isOperatorOn(filters, providerId)) turnOperatorsOn(app, [providerId]);
};
