import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';
import { createAppState } from './createAppState';
import { useRunning } from './useRunning';

const AppContext = createContext(null);

/** The stores, for passing to an act. */
export const useApp = () => use(AppContext);

/** Reads part of one store, such as `useFrom('result', ({ points }) => points)`. */
export const useFrom = (storeName, selector) => useStore(useApp()[storeName], selector);

export const useProviders = () => useFrom('regions', ({ config }) => config.providers);

const AppStateProvider = ({ children }) => {
  const [app] = useState(createAppState);
  useRunning(app);
  return <AppContext value={app}>{children}</AppContext>;
};

export default AppStateProvider;
