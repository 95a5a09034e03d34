import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

/**
 * The stores as one state, with each under its name beside the `constants`. `read` always gets the
 * latest. Screens and reactions subscribe to `state`, which takes the writes made inside `together`
 * as one change, so that they work once for a tap and never see half of it.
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
