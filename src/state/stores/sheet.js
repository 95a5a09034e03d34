import { defineStore } from './defineStore';

const INITIAL = {
  // Null, or one of the sheets in domain/sheets.js.
  shown: null,
  // The rider's touches of the map before it opened.
  touchesBefore: 0,
};

export const createSheet = () =>
  defineStore(INITIAL, (set, get) => ({
    show: (shown, touchesBefore = get().touchesBefore) => set({ shown, touchesBefore }),
    close: () => set({ shown: null }),
  }));
