import { useEffect } from 'react';
import { askForLocationOnce } from '../../state/acts/locating';
import { useAct, useSelect } from '../../state/hooks';
import { useFontsSettled } from '../../theme/fonts';
import { useLasted } from '../shared/useLasted';

const FONT_WAIT_MS = 2000;

/** The state starts within 1.25 s whatever storage and location do, and fonts get 2 s. */
export const useLaunched = () => {
  const act = useAct();
  const started = useSelect(({ search }) => search.started);
  const fontsSettled = useFontsSettled();
  const fontsOverdue = useLasted(!fontsSettled, FONT_WAIT_MS);
  const launched = started && (fontsSettled || fontsOverdue);

  // Android pauses timers behind the prompt, so it waits until no timer holds the launch screen.
  const unasked = useSelect(({ location }) => location.access === 'unasked');
  useEffect(() => {
    if (launched && unasked) act(askForLocationOnce);
  }, [act, launched, unasked]);
  return launched;
};
