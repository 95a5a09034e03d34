import { defineStore } from './defineStore';

/** `shown` is null, or one of the sheets in domain/sheets.js. `touches` is the camera's, as it opened. */
export const createSheet = () =>
  defineStore({ shown: null, touches: 0 }, (set, get) => ({
    show: (shown, touches = get().touches) => set({ shown, touches }),
    close: () => get().shown && set({ shown: null }),
  }));
