import { currentForMs } from '../domain/fix';
import { after } from '../utils/timing';
import { watchPosition } from './position';

// Just past the age at which a new watch would hand back the same position.
const MARGIN_MS = 1000;
const ANSWER_MS = 15000;

/**
 * Reports each position, and null once the last is too old, as it gets underground. A watch may
 * also fall silent because the rider stands still, so a new one gets to answer first. `coarse` means
 * that the rider shares only an approximate position.
 */
export const watchCurrentPosition = (onCoords, { coarse = false } = {}) => {
  const currentMs = currentForMs({ coarse });
  const hear = (coords, ageMs) => {
    stopTimer();
    stopTimer = after(currentMs - ageMs + MARGIN_MS, watchAgain);
    onCoords(coords);
  };
  const watchAgain = () => {
    stopWatch();
    stopTimer = after(ANSWER_MS, () => onCoords(null));
    stopWatch = watchPosition(hear, currentMs);
  };
  // A position from before a short absence must run out too, if nothing follows it.
  let stopTimer = after(currentMs + MARGIN_MS, watchAgain);
  let stopWatch = watchPosition(hear, currentMs);
  return () => {
    stopWatch();
    stopTimer();
  };
};
