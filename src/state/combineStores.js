import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

/**
 * The stores as one state, with each under its name beside the `constants`. `read` always gets the
 * latest. Screens and reactions subscribe to `state`, which changes at each write, or once for all
 * the writes made inside `together`. `useAct` runs a tap that way, up to its first `await`.
 */
export const combineStores = (stores, constants) => {
  const states = Object.entries(stores).map(([name, store]) => [name, store.getState()]);
  let latest = { ...constants, ...Object.fromEntries(states) };
  let holds = 0;

  const state = createStore(subscribeWithSelector(() => latest));
  const publish = () => {
    if (holds === 0) state.setState(latest, true);
  };

  for (const [name, store] of Object.entries(stores)) {
    store.subscribe(() => {
      latest = { ...latest, [name]: store.getState() };
      publish();
    });
  }

  const together = (work) => {
    holds += 1;
    try {
      return work();
    } finally {
      holds -= 1;
      publish();
    }
  };

  return { state, together, read: (selector) => selector(latest) };
};
