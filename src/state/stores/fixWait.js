import { defineStore } from './defineStore';

const FIRST_WAIT = {
  // What the next fix is wanted for, or null. acts/awaitingFix.js has each purpose.
  purpose: 'firstSearch',
  // The camera's count of touches when the wait began.
  touches: 0,
  // After an absence: the rider's fix when they left the app, or null.
  leftAt: null,
};

export const createFixWait = () =>
  defineStore(FIRST_WAIT, (set) => ({
    begin: (purpose, touches, leftAt = null) => set({ purpose, touches, leftAt }),
    end: () => set({ purpose: null }),
  }));
