export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** `setTimeout`, returning its own clean-up as an effect does. */
export const after = (ms, work) => {
  const timer = setTimeout(work, ms);
  return () => clearTimeout(timer);
};

/** Waits for a promise, but no longer than `ms`. The work itself goes on. */
export const waitAtMost = (ms, promise) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    const finish = () => {
      clearTimeout(timer);
      resolve();
    };
    promise.then(finish, finish);
  });

/** Returns a function that runs each job after those before it, whether they failed or not. */
export const createQueue = () => {
  let last = Promise.resolve();
  return (job) => {
    const done = last.then(job);
    last = done.catch(() => {});
    return done;
  };
};

const enqueueTurn = createQueue();

/** Runs heavy work in a turn of the event loop of its own, so that touches get in between. */
export const inOwnTurn = (work) => enqueueTurn(() => pause(0).then(work));

/** Resolves once there is nothing left to draw, or after a second. Safari only waits a turn. */
export const whenIdle = () =>
  new Promise((resolve) =>
    globalThis.requestIdleCallback
      ? requestIdleCallback(resolve, { timeout: 1000 })
      : setTimeout(resolve),
  );
