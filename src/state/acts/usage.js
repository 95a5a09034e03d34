import { analytics } from '../../device/analytics';

/** Until the preferences are read the rider may have opted out, so nothing is sent. */
export const trackUsage = (app, name, details) => {
  if (app.read(({ prefs }) => prefs.loaded && !prefs.analyticsOptOut)) {
    analytics.track(name, details);
  }
};

export const setOptOut = (app, analyticsOptOut) => app.prefs.change(() => ({ analyticsOptOut }));
