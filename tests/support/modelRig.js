import http from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import config from '../../config/regions.json';
import { readSettings } from '../../scripts/lib/settings';
import { createAppModel } from '../../src/state/createAppModel';
import { meaningOfButton } from '../../src/state/reSearchTaps';
import { listen } from '../../stand-in/server';
import { createStandIn } from '../../stand-in/standIn';
import { phone } from './phone';
import { datasetAt } from './places';

const QUIET_TURNS = 3;
// The app reads each page in a timer of its own.
const READING_MS = 50;

const heldSockets = new Set();

const isHeld = ({ localPort }) => [...heldSockets].some((held) => held.remotePort === localPort);

/** Waits on the sockets, never on a clock, until every open request is one that is being held. */
const trafficEnds = async () => {
  let quiet = 0;
  while (quiet < QUIET_TURNS) {
    await nextTurn();
    quiet = Object.values(http.globalAgent.sockets).flat().every(isHeld) ? quiet + 1 : 0;
  }
};

/** Fakes the clocks, and leaves alone what real sockets need. */
export const fakeTheClocks = () => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

export const wait = async (ms = 0) => {
  await trafficEnds();
  await jest.advanceTimersByTimeAsync(ms);
  await trafficEnds();
};

/** Holds each data request in `pending`, sorted so that a seeded run repeats itself. */
const holdRequests = (standIn, pending) => (request, response) => {
  const { url, socket } = request;
  if (url === '/regions.json') return standIn.handle(request, response);
  const release = (reply) => () => heldSockets.delete(socket) && reply();
  const call = {
    url,
    answer: release(() => standIn.handle(request, response)),
    fail: release(() => response.destroy()),
  };
  response.on('close', () => {
    heldSockets.delete(socket);
    if (pending.includes(call)) pending.splice(pending.indexOf(call), 1);
  });
  heldSockets.add(socket);
  pending.push(call);
  return pending.sort((a, b) => a.url.localeCompare(b.url));
};

/**
 * The app without its screens, on fake clocks and real HTTP to the stand-in. The test answers each
 * of `pending` in the order that it chooses. Every service holds a point at each of `places`.
 */
export const startModel = async (places = []) => {
  const pending = [];
  const standIn = createStandIn({ dataset: datasetAt(places), config });
  const server = await listen(holdRequests(standIn, pending));
  phone.settings = readSettings({ STAND_IN_URL: server.url, ANDROID_MAP_KEY: 'dummy' });
  const { store, actions, start } = createAppModel();
  const stop = start();
  await wait();

  const answer = async (calls) => {
    calls.forEach((call) => call.answer());
    await wait(READING_MS);
  };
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
    answer,
    answerAll: async () => {
      await wait();
      while (pending.length > 0) await answer(pending.splice(0));
    },
    stop: async () => {
      stop();
      await wait(5000);
      await server.close();
    },
  };
};
