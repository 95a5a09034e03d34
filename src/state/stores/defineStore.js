import { createStore } from 'zustand';

/** A zustand store whose `setState` only its own actions get, so that it has one writer. */
export const defineStore = (initial, actionsOf) => {
  const { setState, ...readable } = createStore(() => initial);
  return { ...readable, ...actionsOf(setState, readable.getState) };
};
