import http from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';
import { listen } from '../../stand-in/server';

const QUIET_TURNS = 3;

const openResponses = new Set();

const isHeld = ({ writableEnded, destroyed }) => !writableEnded && !destroyed;

const onlyHeldRequestsAreOpen = () => {
  const sockets = Object.values(http.globalAgent.sockets).flat();
  return (
    sockets.length === openResponses.size &&
    sockets.every(({ destroyed }) => !destroyed) &&
    [...openResponses].every(isHeld)
  );
};

const reactIdles = () =>
  new Promise((resolve) => unstable_scheduleCallback(unstable_IdlePriority, resolve));

/** Waits on the sockets and on React, never on a clock, until nothing moves by itself. */
export const quiet = async () => {
  let turns = 0;
  while (turns < QUIET_TURNS) {
    await nextTurn();
    await reactIdles();
    turns = onlyHeldRequestsAreOpen() ? turns + 1 : 0;
  }
};

/**
 * Serves `rig.standIn` on loopback. While `rig.holding` is set, each reply with data is made at
 * once and then waits in `rig.pending`, as `{ source, url, answer(), fail() }`.
 */
export const serve = (rig) =>
  listen((request, response) => {
    // A kept connection would be closed by a real timer, at a moment that no test can choose.
    response.setHeader('Connection', 'close');
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));

    rig.standIn.handle(request, response);
    const { source } = rig.standIn.calls.at(-1);
    if (!rig.holding || source === 'config') return;

    const send = response.end.bind(response);
    response.end = (body) => {
      const forget = () => (rig.pending = rig.pending.filter((other) => other !== reply));
      const reply = {
        source,
        url: request.url,
        answer: () => forget() && send(body),
        fail: () => forget() && response.destroy(),
      };
      response.on('close', forget);
      // Sorted, so that a seeded run repeats itself.
      rig.pending = [...rig.pending, reply].sort((a, b) => a.url.localeCompare(b.url));
    };
  });
