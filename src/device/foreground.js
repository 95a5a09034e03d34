import { AppState } from 'react-native';

export const isInBackground = () => AppState.currentState === 'background';

export const watchForeground = ({ onReturn, onLeave }) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onReturn();
    if (state === 'background') onLeave();
  });
  return () => subscription?.remove();
};
