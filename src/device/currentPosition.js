import { FIX_CURRENT_MS } from '../domain/fix';
import { after } from '../utils/timing';
import { watchPosition } from './position';

// Just past the age at which a new watch would hand back the same position.
const SILENCE_MS = FIX_CURRENT_MS + 1000;
const ANSWER_MS = 15000;

/**
 * Reports each position, and null once the last is too old, as it gets underground. A watch may
 * also fall silent because the rider stands still, so a new one gets to answer first.
 */
export const watchCurrentPosition = (onCoords) => {
  let stopTimer;
  const hear = (coords) => {
    stopTimer?.();
    stopTimer = after(SILENCE_MS, watchAgain);
    onCoords(coords);
  };
  const watchAgain = () => {
    stopWatch();
    stopTimer = after(ANSWER_MS, () => onCoords(null));
    stopWatch = watchPosition(hear);
  };
  let stopWatch = watchPosition(hear);
  return () => {
    stopWatch();
    stopTimer?.();
  };
};
