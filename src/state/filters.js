import { feelRefusal, feelTap } from '../device/haptics';
import { kindsAfterToggle } from '../domain/kinds';
import { t } from '../i18n';
import { showToast } from './toasts';
import { trackUsage } from './usage';

/** The rider's choice of kinds and radius. */
export const createFilters = (store, { search, viewport, preferences }) => {
  const toggleKind = (kind) => {
    const { prefs, sheet } = store.getState();
    const enabledKinds = kindsAfterToggle(prefs.enabledKinds, kind);
    if (!enabledKinds) {
      feelRefusal();
      showToast(store, t('keep_one_kind'));
      return;
    }
    feelTap();
    const on = enabledKinds.includes(kind);
    preferences.change({ enabledKinds });
    if (!on && (sheet?.point?.kind ?? kind) === kind) store.setState({ sheet: null });
    if (on) search.retry();
    else search.replan();
    trackUsage(store, 'filter', { kind, on });
  };

  const setRadius = (radiusM) => {
    preferences.change({ radiusM });
    store.setState({ sheet: null });
    search.replan();
    viewport.frame(store.getState().result.query.centre);
  };

  return { toggleKind, setRadius };
};
