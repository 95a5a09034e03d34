import { t } from '../i18n';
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
    store.subscribe((now, before) => {
      if (result.getState().query && names.some((name) => now[name] !== before[name])) react(now);
    });
  const widen = () => map.widenFor(guide.getState().leads);
  const stops = [
    onChange(preferences, ['loaded'], () => replanFor(app, 'lateSettings')),
    onChange(regions, ['config'], () => replanFor(app, 'lateSettings')),
    onChange(result, ['feeds'], toastFailures(app)),
    ...[map.dropDeadSheets, guide.pickCards, guide.findSelected, guide.judgeReSearch, widen].map(
      (react) => onChange(result, ['points', 'kinds'], react),
    ),
    onChange(location, ['fix'], guide.pickCards),
    onChange(location, ['fix', 'grantedSinceSearch'], guide.judgeReSearch),
    onChange(map, ['mapCentre'], guide.judgeReSearch),
    onChange(map, ['sheet'], guide.findSelected),
    onChange(map, ['covers', 'opening'], widen),
    result.follow(location),
  ];
  return () => stops.forEach((stop) => stop());
};
