import { analytics } from '../device/analytics';

/** Until the preferences are read the rider may have opted out, so nothing is sent. */
export const trackUsage = (store, name, details) => {
  const { prefs, prefsLoaded } = store.getState();
  if (prefsLoaded && !prefs.analyticsOptOut) analytics.track(name, details);
};
