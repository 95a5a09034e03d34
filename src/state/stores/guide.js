import { replaceEqualDeep } from '@tanstack/react-query';
import { createClusterer } from '../../domain/map/clustering';
import { cardPoints, fixInRing, latestOf, leadsAmong } from '../../domain/nearest';
import { isFixAway, reSearchMeaning } from '../../domain/reSearch';
import { defineStore } from './defineStore';

const INITIAL = {
  // The fix that the cards and the sheet measure from, or null for the searched spot.
  from: null,
  // The point on each kind's Nearest card, and those of them that get a marker of their own.
  cards: {},
  leads: [],
  clusterer: null,
  // The sheet's point as the latest data has it, or null.
  selected: null,
  // The searched spot, while the rider is away from it.
  leftSpot: null,
  reSearchMeaning: null,
};

/** The result as it looks from where the rider stands. A new fix ranks nothing again. */
export const createGuide = ({ result, location, map }) =>
  defineStore(INITIAL, (set, get) => ({
    pickCards: () => {
      const [found, before] = [result.getState(), get()];
      const samePoints = found.points === before.clusterer?.points;
      const from = fixInRing(location.getState().fix, found.query);
      const picked = cardPoints(found, from, samePoints ? before.cards : {});
      const cards = replaceEqualDeep(before.cards, picked);
      const leads = replaceEqualDeep(before.leads, leadsAmong(cards, found));
      if (samePoints && leads === before.leads) set({ from, cards });
      else set({ from, cards, leads, clusterer: createClusterer(found.points, leads) });
    },
    findSelected: () => {
      const { sheet } = map.getState();
      set({ selected: sheet?.type === 'point' ? latestOf(result.getState(), sheet.point) : null });
    },
    judgeReSearch: () => {
      const { fix, grantedSinceSearch } = location.getState();
      const [{ mapCentre }, queryCentre] = [map.getState(), result.getState().query.centre];
      const fixAway = isFixAway(fix, queryCentre, get().leftSpot === queryCentre);
      const meaning = reSearchMeaning({ grantedSinceSearch, fix, fixAway, mapCentre, queryCentre });
      set({ leftSpot: fixAway ? queryCentre : null, reSearchMeaning: meaning });
    },
  }));
