import { defineStore } from './defineStore';

const REPEAT_TAP_MS = 1000;

/** Lets one operator's app be opened at a time. */
export const createHandOff = () =>
  defineStore({ busyUntil: -Infinity }, (set, get) => ({
    begin: () => set({ busyUntil: Infinity }),
    end: (tappedAt) => set({ busyUntil: Math.min(get().busyUntil, tappedAt + REPEAT_TAP_MS) }),
    // `openURL` has no time limit, so a return to the app frees the button whatever became of it.
    release: () => set({ busyUntil: -Infinity }),
  }));
