import { fetchFeed } from '../../src/api/fetchFeed';
import { SourceFault } from '../../src/api/sourceFault';
import { createAppModel } from '../../src/state/createAppModel';
import { meaningOfButton } from '../../src/state/reSearchTaps';

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const pointOf = ({ kind, providers: [{ id }] }, place, index) => ({
  id: `${id}:${index}`,
  providerId: id,
  kind,
  ...place,
  name: null,
  availableCount: kind === 'bike' ? 3 : null,
  dockCount: null,
  batteryPct: kind === 'scooter' ? 50 : null,
  address: null,
  updatedAt: new Date().toISOString(),
});

/**
 * The app without its screens, on fake timers. The test file mocks `fetchFeed`, and answers each
 * of `pending` in the order that it chooses. Every feed holds a point at each of `places`.
 */
export const startModel = async (places = []) => {
  const pending = [];
  fetchFeed.mockImplementation(
    (feed, _, { onReply }) =>
      new Promise((resolve, reject) => {
        const points = places.map((place, index) => pointOf(feed, place, index));
        pending.push({
          feed,
          answer: () => {
            onReply();
            resolve({ points, savedAt: Date.now() });
          },
          fail: () => reject(new SourceFault('noReply')),
        });
      }),
  );
  const { store, actions, start } = createAppModel();
  const stop = start();
  await wait();

  const state = store.getState;
  return {
    ...actions,
    state,
    pending,
    query: () => state().result.query,
    button: () => meaningOfButton(state()),
    panTo: (centre) => {
      actions.touchMap();
      actions.settleView({ ...state().view, centre });
    },
    answerAll: async () => {
      await wait();
      pending.splice(0).forEach(({ answer }) => answer());
      await wait();
    },
    stop: async () => {
      stop();
      await wait(5000);
    },
  };
};
