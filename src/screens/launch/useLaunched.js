import { useEffect } from 'react';
import { turnLocationOn } from '../../state/acts/locating';
import { useApp, useFrom } from '../../state/AppStateProvider';
import { useFontsSettled } from '../../theme/fonts';
import { useLasted } from '../shared/useLasted';

const FONT_WAIT_MS = 2000;

/** The state starts within 1.25 s whatever storage and location do, and fonts get 2 s. */
export const useLaunched = () => {
  const app = useApp();
  const started = useFrom('search', (search) => search.started);
  const fontsSettled = useFontsSettled();
  const fontsOverdue = useLasted(!fontsSettled, FONT_WAIT_MS);
  const launched = started && (fontsSettled || fontsOverdue);

  // Android pauses timers behind the prompt, so it waits until no timer holds the launch screen.
  const unasked = useFrom('location', ({ access }) => access === 'unasked');
  useEffect(() => {
    if (launched && unasked && !app.preferences.getState().prefs.locationAsked) turnLocationOn(app);
  }, [app, launched, unasked]);
  return launched;
};
