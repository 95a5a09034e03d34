import { useState } from 'react';
import { AppContext } from './AppContext';
import { createApp } from './createApp';
import { useRunning } from './useRunning';

const AppStateProvider = ({ children }) => {
  const [app] = useState(createApp);
  useRunning(app);
  return <AppContext value={app}>{children}</AppContext>;
};

export default AppStateProvider;
