import { useEffect, useState } from 'react';
import { whenIdle } from '../../utils/timing';

/** Turns true at the first idle moment after mounting, for what the rider does not need first. */
export const useHasIdled = () => {
  const [hasIdled, setHasIdled] = useState(false);
  useEffect(() => {
    whenIdle().then(() => setHasIdled(true));
  }, []);
  return hasIdled;
};
