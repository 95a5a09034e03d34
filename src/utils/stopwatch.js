/**
 * Returns a function that gives `elapsedMs` plus the time since now, and never runs backwards. The
 * wall clock can be set back, and the monotonic one stops while a phone sleeps, so both are read.
 */
export const startStopwatch = (elapsedMs = 0) => {
  const wallStart = Date.now();
  let uptimeStart = performance.now();
  return () => {
    const uptime = performance.now();
    uptimeStart = Math.min(uptimeStart, uptime - (Date.now() - wallStart));
    return elapsedMs + uptime - uptimeStart;
  };
};

/** As `startStopwatch`, by the monotonic clock alone: it may run slow, but never fast. */
export const startUptimeWatch = (elapsedMs = 0) => {
  const uptimeStart = performance.now();
  return () => elapsedMs + performance.now() - uptimeStart;
};
