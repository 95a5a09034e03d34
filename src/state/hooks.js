// A screen reads with a selector, and changes things with an act. It never meets a store.
import { use, useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppContext } from './AppContext';
import { selectResult } from './selectors/result';

/** Renders again only when what the selector gives has changed. */
export const useSelect = (selector) => useStore(use(AppContext).state, selector);

/** For a selector that makes a new object or array each time, of parts that seldom change. */
export const useSelectParts = (selector) => useSelect(useShallow(selector));

/** Reads part of the result, such as `useResult(({ points }) => points.length)`. */
export const useResult = (pick) => useSelect((state) => pick(selectResult(state)));

/** Returns a function that runs an act, such as `act(toggleKind, 'car')`. */
export const useAct = () => {
  const app = use(AppContext);
  return useCallback((act, ...values) => app.together(() => act(app, ...values)), [app]);
};
