import { createStore } from 'zustand';

/**
 * A zustand store that only its own actions can `set`, so that it has one writer. Every selector on
 * screen runs after a write, so one that changes no field is dropped.
 */
export const defineStore = (initial, actionsOf) => {
  const { setState, getState, ...readable } = createStore(() => initial);
  const set = (fields) => {
    const isChanged = (name) => fields[name] !== getState()[name];
    if (Object.keys(fields).some(isChanged)) setState(fields);
  };
  return { ...readable, getState, ...actionsOf(set, getState) };
};
