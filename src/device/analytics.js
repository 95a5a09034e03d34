/** Where usage events go: `track(name, details)`. This version sends them nowhere. */
export const analytics = { track: () => {} };
