import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createAppModel } from './createAppModel';

const ModelContext = createContext(null);

export const useModel = (selector) => useStore(use(ModelContext).store, selector);

export const useActions = () => use(ModelContext).actions;

const AppModelProvider = ({ children }) => {
  const [model] = useState(createAppModel);
  useEffect(() => model.start(), [model]);
  return <ModelContext value={model}>{children}</ModelContext>;
};

export default AppModelProvider;
