import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { wentUnanswered } from '../../api/sourceFault';
import { msToNextMinute } from '../../domain/freshness';
import { describeSearch, findPoints } from '../../domain/searchResult';
import { isOffline } from './connection';
import { defineStore } from './defineStore';

/**
 * The one SearchResult: the query, and all that `findPoints` and `describeSearch` give. It is always
 * derived from the latest query, so a late reply cannot overwrite a newer search.
 */
export const createResult = ({ search, feedCache, connection }) =>
  defineStore({ query: null, status: 'idle', failures: [], rankedFrom: [] }, (set, get) => {
    const derive = () => {
      const { query, previewing } = search.getState();
      const recovering = connection.getState().recoveryTries !== null;
      const feeds = search.getState().feeds.map(feedCache.stateOf);
      for (const feed of feeds) {
        const awaited = feed.fault ? recovering && wentUnanswered(feed.fault) : !feed.points;
        feed.loading = previewing || feed.fetching || awaited;
      }

      const before = get();
      const batches = feeds.filter(({ points }) => points);
      const { centre, radiusM, kinds } = query;
      const rankedFrom = [centre, radiusM, kinds, ...batches.map(({ points }) => points)];
      const ranked = shallow(rankedFrom, before.rankedFrom) ? before : findPoints(batches, query);
      const offline = isOffline(connection.getState());
      const described = describeSearch({ query, feeds, offline }, ranked);
      // What has not changed keeps its identity, so that its readers do not render again.
      for (const name in described)
        described[name] = replaceEqualDeep(before[name], described[name]);
      set({ ...ranked, ...described, query, feeds, rankedFrom });
      return feeds;
    };

    /** Follows the search, its feeds, the connection and the time, until the clean-up is called. */
    const follow = (location) => {
      let [timer, stopObserving] = [undefined, undefined];
      const update = () => {
        clearTimeout(timer);
        if (search.getState().query) timer = setTimeout(update, msToNextMinute(derive()));
      };
      const observe = () => {
        stopObserving?.();
        stopObserving = feedCache.observe(search.getState().feeds, update);
        update();
      };
      const stops = [
        search.subscribe((now, before) => now.query !== before.query && observe()),
        connection.subscribe(update),
        // Timers do not run in the background.
        location.subscribe((now, before) => now.inForeground && !before.inForeground && update()),
        () => stopObserving(),
        () => clearTimeout(timer),
      ];
      observe();
      return () => stops.forEach((stop) => stop());
    };
    return { follow };
  });
