import { TAP_WINDOW_MS, movedSinceTap, reSearchMeaning } from '../domain/reSearch';
import { t } from '../i18n';
import { isLocationOff } from './rider';
import { showToast } from './toasts';

export const meaningOfButton = (state) =>
  reSearchMeaning({ ...state, queryCentre: state.result.query?.centre });

/** The re-search button and the locate control, which share one search in every two seconds. */
export const createReSearchTaps = (store, { search, viewport, rider, signal }) => {
  let lastTap = null;
  let waiting = null;
  let timer;
  signal.addEventListener('abort', () => clearTimeout(timer));

  const perform = (meaning) => {
    const { fix, mapCentre } = store.getState();
    if (meaning === 'myLocation') {
      viewport.recentre(fix);
      search.searchAt(fix, 'gps');
    } else {
      viewport.frameIfFarOut(mapCentre);
      search.searchAt(mapCentre, 'mapCentre');
    }
  };

  const closeWindow = () => {
    const [first, next] = [lastTap, waiting];
    lastTap = null;
    waiting = null;
    const now = store.getState();
    if (!next || !movedSinceTap(first, now)) return;
    // Going home is dropped if the rider has since taken hold of the map.
    if (next.meaning === 'searchHere' || (now.fix && next.untouched())) tap(next.meaning);
  };

  const tap = (meaning) => {
    if (lastTap) {
      waiting = { meaning, untouched: viewport.watchForTouch() };
      return;
    }
    perform(meaning);
    const { fix, mapCentre } = store.getState();
    lastTap = { meaning, fix, mapCentre };
    timer = setTimeout(closeWindow, TAP_WINDOW_MS);
  };

  const reSearch = () => {
    const now = store.getState();
    const meaning = meaningOfButton(now);
    // The first tap can flip the label, so the second half of a double tap keeps the first's meaning.
    const isRepeat = lastTap && !movedSinceTap(lastTap, now);
    if (meaning) tap(isRepeat ? lastTap.meaning : meaning);
  };

  const locate = () => {
    const now = store.getState();
    rider.recheck();
    if (isLocationOff(now)) {
      store.setState({ sheet: { type: 'location' } });
    } else if (!now.fix) {
      rider.followNextFix();
      showToast(store, t('finding_you'));
      if (!lastTap) search.refresh();
    } else {
      if (lastTap) viewport.recentre(now.fix);
      tap('myLocation');
    }
  };

  const repeatSearch = () => {
    const { grantedSinceSearch, fix } = store.getState();
    return grantedSinceSearch && fix ? perform('myLocation') : search.retry();
  };

  return { reSearch, locate, repeatSearch };
};
