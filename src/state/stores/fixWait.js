import { defineStore } from './defineStore';

const FIRST_WAIT = {
  // What the next fix is wanted for, or null. acts/awaitingFix.js has each purpose.
  purpose: 'firstSearch',
  // The rider's touches of the map before the wait began.
  touchesBefore: 0,
  // After an absence: the rider's fix when they left the app, or null.
  leftAt: null,
};

export const createFixWait = () =>
  defineStore(FIRST_WAIT, (set) => ({
    begin: (purpose, touchesBefore, leftAt = null) => set({ purpose, touchesBefore, leftAt }),
    end: () => set({ purpose: null }),
  }));
