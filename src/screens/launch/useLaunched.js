import { useEffect, useState } from 'react';
import { useModel } from '../../state/AppModelProvider';
import { useFontsSettled } from '../../theme/fonts';

const FONT_WAIT_MS = 2000;

/** The model starts within 1.25 s whatever storage and location do, and fonts get 2 s. */
export const useLaunched = () => {
  const started = useModel((state) => state.started);
  const fontsSettled = useFontsSettled();
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = fontsSettled ? null : setTimeout(() => setOverdue(true), FONT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [fontsSettled]);
  return started && (fontsSettled || overdue);
};
