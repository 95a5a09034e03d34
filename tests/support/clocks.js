// Loaded first, since it sets up any fake timers anew as it loads, without the options below.
import '@testing-library/react-native';

// Jest's fake clock drives the timers, the wall clock (`Date`) and the monotonic one
// (`performance.now`). Real sockets and React's scheduler need the rest.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'] });

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const START = new Date(2027, 0, 6, 12);

const { clock } = setTimeout;

const timers = () => Object.values(clock.timers ?? {});

export const resetClocks = () => jest.setSystemTime(START);

/** Sets the wall clock alone. Forward, that is also what a deep sleep looks like to the app. */
export const shiftWallClock = (ms) => jest.setSystemTime(Date.now() + ms);

/** Both clocks move while no timer runs. Those that fall due fire late, once timers run again. */
export const passTime = (ms) => {
  const dueTimes = timers().map((timer) => [timer, timer.callAt]);
  timers().forEach((timer) => (timer.callAt = Infinity));
  jest.advanceTimersByTime(ms);
  dueTimes.forEach(([timer, due]) => (timer.callAt = Math.max(due, clock.now)));
};

/** Infinity when there is none. */
export const msToNextTimer = () => Math.min(...timers().map(({ callAt }) => callAt - clock.now));
