export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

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

let lastTurn = Promise.resolve();

/** Runs heavy work in a turn of the event loop of its own, so that touches get in between. */
export const inOwnTurn = (work) => {
  const turn = lastTurn.then(() => pause(0)).then(work);
  lastTurn = turn.catch(() => {});
  return turn;
};
