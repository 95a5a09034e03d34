import { t } from '../i18n';
import { closeDeadSheet } from './acts/picking';
import { replanFor } from './acts/searching';
import { refreshFor } from './refreshPolicy';

/** Announces each failed fetch once, and takes the toast away when nothing is failing. */
const toastFailures = (app) => {
  const announced = new WeakSet();
  return ({ feeds, failures }) => {
    const faults = feeds.flatMap(({ fault, loading }) => (fault && !loading ? [fault] : []));
    if (failures.length === 0) {
      if (app.toasts.getState().toast?.text === null) app.toasts.dismiss();
    } else if (faults.some((fault) => !announced.has(fault))) {
      faults.forEach((fault) => announced.add(fault));
      app.toasts.show(null, { label: t('retry'), run: () => refreshFor(app, 'retry') });
    }
  };
};

/** Makes the stores follow each other, until the returned clean-up is called. */
export const startReactions = (app) => {
  const { preferences, regions, location, map, result, guide } = app;
  const onChange = (store, names, react) =>
    store.subscribe(
      (now, before) => names.some((name) => now[name] !== before[name]) && react(now),
    );
  const widen = () => {
    const kinds = Object.values(result.getState().kinds);
    map.widenFor(kinds.flatMap(({ nearest, beyond }) => (nearest && !beyond ? [nearest] : [])));
  };
  const stops = [
    onChange(preferences, ['loaded'], () => replanFor(app, 'lateSettings')),
    onChange(regions, ['config'], () => replanFor(app, 'lateSettings')),
    onChange(result, ['feeds'], toastFailures(app)),
    onChange(result, ['points', 'kinds'], (now) => closeDeadSheet(app, now)),
    onChange(result, ['kinds'], widen),
    onChange(map, ['covers', 'opening'], widen),
    ...[result, location, map].map((store) => store.subscribe(guide.update)),
    result.follow(location),
  ];
  return () => stops.forEach((stop) => stop());
};
