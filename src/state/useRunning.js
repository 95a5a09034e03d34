import { useEffect } from 'react';
import { useStore } from 'zustand';
import { wentUnanswered } from '../api/sourceFault';
import { watchOfflineHint } from '../device/connectivity';
import { watchCurrentPosition } from '../device/currentPosition';
import { watchForeground } from '../device/foreground';
import { SEOUL_CITY_HALL } from '../domain/korea';
import { TAP_WINDOW_MS } from '../domain/reSearch';
import { after, pause, waitAtMost } from '../utils/timing';
import { comeBack, endRest, followNextFix, goOnWithoutFix, recheckLocation } from './acts/locating';
import { startReactions } from './reactions';
import { refreshFor } from './refreshPolicy';

const STORAGE_WAIT_MS = 1000;
const FIRST_SEARCH_WAIT_MS = 250;
const FIX_WAIT_MS = 2000;

// A phone says that it is back online a little before requests work.
const RECOVERY_DELAYS_MS = [0, 2000, 4000, 8000];

const launch = async (app, signal) => {
  const { preferences, regions, feedCache, search, map } = app;
  regions.fetchHosted(signal);
  const stored = [preferences.load(), regions.readCached(), feedCache.listSaved()];
  await waitAtMost(STORAGE_WAIT_MS, Promise.all(stored));
  if (signal.aborted) return;

  const centre = preferences.getState().prefs.lastCentre ?? SEOUL_CITY_HALL;
  search.moveTo(centre, 'mapCentre', true);
  map.openAt(centre);
  const firstSearch = new Promise((resolve) => {
    const stop = search.subscribe(({ previewing }) => previewing || resolve(stop()));
  });
  followNextFix(app);
  recheckLocation(app).then((on) => on || app.location.awaitFix(null));
  await waitAtMost(FIRST_SEARCH_WAIT_MS, firstSearch);
  await pause(0);
  search.noteStarted();
};

const tryToRecover = async (app, tries) => {
  await refreshFor(app, 'backOnline');
  if (app.connection.getState().recoveryTries !== tries) return;
  const unanswered = app.result.getState().feeds?.some(({ fault }) => wentUnanswered(fault));
  const again = unanswered && tries + 1 < RECOVERY_DELAYS_MS.length;
  app.connection.noteRecoveryTries(again ? tries + 1 : null);
};

/** All that runs by itself while the app is open. Each effect undoes what it starts. */
export const useRunning = (app) => {
  const { location, search, connection } = app;
  const searching = useStore(search, ({ query }) => query !== null);
  const restingSince = useStore(search, (state) => state.restingSince);
  const inForeground = useStore(location, (state) => state.inForeground);
  const watching = useStore(location, ({ access }) => access === 'granted') && inForeground;
  const coarse = useStore(location, (state) => state.coarse);
  const fixless = useStore(location, ({ access, fix }) => !fix && /granted|unknown/.test(access));
  const hintedOffline = useStore(connection, (state) => state.hintedOffline);
  const tries = useStore(connection, (state) => state.recoveryTries);

  useEffect(() => startReactions(app), [app]);

  useEffect(() => {
    const lifetime = new AbortController();
    launch(app, lifetime.signal);
    return () => {
      lifetime.abort();
      app.feedCache.cancelRequests();
    };
  }, [app]);

  useEffect(() => watchOfflineHint(connection.takeHint), [connection]);

  useEffect(
    () => (watching ? watchCurrentPosition(location.takeCoords, { coarse }) : undefined),
    [location, watching, coarse],
  );

  useEffect(() => {
    const onReturn = (absentMs) => {
      app.handOff.release();
      comeBack(app, absentMs);
    };
    return searching ? watchForeground({ onReturn, onLeave: app.location.leave }) : undefined;
  }, [app, searching]);

  useEffect(() => {
    if (!searching || !fixless || !inForeground) return undefined;
    return after(FIX_WAIT_MS, () => {
      app.location.noteOverdue();
      if (app.location.getState().onNextFix) goOnWithoutFix(app);
    });
  }, [app, searching, fixless, inForeground]);

  useEffect(
    () => (restingSince === null ? undefined : after(TAP_WINDOW_MS, () => endRest(app))),
    [app, restingSince],
  );

  useEffect(() => {
    if (hintedOffline && app.location.getState().inForeground) refreshFor(app, 'offlineHint');
  }, [app, hintedOffline]);

  useEffect(() => {
    if (tries === null || !inForeground) return undefined;
    return after(RECOVERY_DELAYS_MS[tries], () => tryToRecover(app, tries));
  }, [app, tries, inForeground]);
};
