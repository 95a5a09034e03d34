import { AppState } from 'react-native';
import { startStopwatch } from '../utils/stopwatch';

/** `onReturn` gets the length of the absence, which is 0 after a mere system dialog. */
export const watchForeground = ({ onReturn, onLeave }) => {
  let absence = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      absence ??= startStopwatch();
      onLeave();
    } else if (state === 'active') {
      const absentMs = absence?.() ?? 0;
      absence = null;
      onReturn(absentMs);
    }
  });
  return () => subscription?.remove();
};
