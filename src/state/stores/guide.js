import { replaceEqualDeep } from '@tanstack/react-query';
import { createClusterer } from '../../domain/clustering';
import { fixInRing, latestOf, nearestToRider } from '../../domain/nearest';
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
  fixAway: false,
  reSearchMeaning: null,
  inputs: {},
};

/** The result as it looks from where the rider stands. A new fix ranks nothing again. */
export const createGuide = ({ result, location, map }) =>
  defineStore(INITIAL, (set, get) => ({
    update: () => {
      const found = result.getState();
      const { query, points, kinds } = found;
      if (!query) return;
      const { fix, grantedSinceSearch } = location.getState();
      const { sheet, mapCentre } = map.getState();
      const before = get();
      const inputs = { points, kinds, fix, centre: query.centre, sheet };
      const changed = (...names) => names.some((name) => inputs[name] !== before.inputs[name]);
      const from = fixInRing(fix, query);

      let { cards, leads, clusterer, selected } = before;
      if (changed('points', 'kinds', 'fix')) {
        const cardOf = ([kind, { nearest }]) => {
          const shown = (!changed('points') && before.cards[kind]) || nearest;
          return [kind, nearest && from ? nearestToRider(found, shown, from) : nearest];
        };
        cards = replaceEqualDeep(cards, Object.fromEntries(Object.entries(kinds).map(cardOf)));
        const inRing = Object.values(cards).filter((point) => point && !kinds[point.kind].beyond);
        leads = replaceEqualDeep(leads, inRing);
      }
      if (changed('points') || leads !== before.leads) clusterer = createClusterer(points, leads);
      if (changed('points', 'sheet')) {
        selected = sheet?.type === 'point' ? latestOf(found, sheet.point) : null;
      }

      const fixAway = isFixAway(fix, query.centre, before.fixAway && !changed('centre'));
      const button = { grantedSinceSearch, fix, fixAway, mapCentre, queryCentre: query.centre };
      const meaning = reSearchMeaning(button);
      set({ from, cards, leads, clusterer, selected, fixAway, reSearchMeaning: meaning, inputs });
    },
  }));
