import { defineStore } from './defineStore';

/** `since` is when the rider said that they are returning a bike, or null. */
export const createReturning = () =>
  defineStore({ since: null }, (set) => ({
    begin: () => set({ since: Date.now() }),
    end: () => set({ since: null }),
  }));
