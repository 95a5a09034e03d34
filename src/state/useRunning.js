// All that runs by itself while the app is open. Each effect undoes what it starts.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { watchOfflineHint } from '../device/connectivity';
import { watchCurrentPosition } from '../device/currentPosition';
import { watchForeground } from '../device/foreground';
import { RETURNING_LASTS_MS } from '../domain/filters';
import { ageAt } from '../domain/freshness';
import { TAP_WINDOW_MS } from '../domain/reSearch';
import { after } from '../utils/timing';
import { onPosition, timeWait } from './acts/awaitingFix';
import { launch } from './acts/launching';
import { closeTapWindow, comeBack } from './acts/locating';
import { RECOVERY_DELAYS_MS, tryToRecover } from './acts/recovering';
import { testOfflineHint } from './acts/refreshing';

const selectPlaced = ({ search }) => search.place !== null;

// Timers do not run in the background, so each is set anew on a return.
const selectActive = (state) => selectPlaced(state) && state.location.inForeground;

const useLaunch = (app) =>
  useEffect(() => {
    const lifetime = new AbortController();
    launch(app, lifetime.signal);
    return () => {
      lifetime.abort();
      app.feedCache.cancelRequests();
    };
  }, [app]);

const useForeground = (app) => {
  const placed = useStore(app.state, selectPlaced);
  useEffect(() => {
    const onReturn = (absentMs) => comeBack(app, absentMs);
    return placed ? watchForeground({ onReturn, onLeave: app.location.leave }) : undefined;
  }, [app, placed]);
};

const usePosition = (app, active) => {
  const granted = useStore(app.location, ({ access }) => access === 'granted');
  const coarse = useStore(app.location, (location) => location.coarse);
  useEffect(() => {
    if (!active || !granted) return undefined;
    return watchCurrentPosition((coords) => onPosition(app, coords), { coarse });
  }, [app, active, granted, coarse]);

  const purpose = useStore(app.fixWait, (wait) => wait.purpose);
  useEffect(() => (active ? timeWait(app, purpose) : undefined), [app, active, purpose]);
};

const useTapWindow = (app) => {
  const openedAt = useStore(app.tapWindow, (window) => window.openedAt);
  useEffect(
    () => (openedAt === null ? undefined : after(TAP_WINDOW_MS, () => closeTapWindow(app))),
    [app, openedAt],
  );
};

const useNetwork = (app, active) => {
  useEffect(() => watchOfflineHint(app.connection.takeHint), [app]);

  const hintedOffline = useStore(app.connection, (connection) => connection.hintedOffline);
  useEffect(() => {
    if (hintedOffline && app.read(selectActive)) testOfflineHint(app);
  }, [app, hintedOffline]);

  const tries = useStore(app.connection, ({ recoveryTries }) => recoveryTries);
  useEffect(() => {
    if (tries === null || !active) return undefined;
    return after(RECOVERY_DELAYS_MS[tries], () => tryToRecover(app, tries));
  }, [app, tries, active]);
};

/** Wakes the screens each time that some feed is another minute old. It spends no call. */
const useAgeing = (app, active) =>
  useEffect(() => {
    if (!active) return undefined;
    let stopTimer;
    const setTimer = () => {
      stopTimer?.();
      stopTimer = after(app.feedCache.msToNextMinute(), app.feedCache.noteTimePassed);
    };
    setTimer();
    const stopListening = app.feedCache.subscribe(setTimer);
    return () => {
      stopListening();
      stopTimer();
    };
  }, [app, active]);

const useReturningLimit = (app, active) => {
  const since = useStore(app.returning, (returning) => returning.since);
  useEffect(() => {
    if (since === null || !active) return undefined;
    return after(Math.max(0, RETURNING_LASTS_MS - ageAt(Date.now(), since)), app.returning.end);
  }, [app, since, active]);
};

export const useRunning = (app) => {
  const active = useStore(app.state, selectActive);
  useLaunch(app);
  useForeground(app);
  usePosition(app, active);
  useTapWindow(app);
  useNetwork(app, active);
  useAgeing(app, active);
  useReturningLimit(app, active);
};
