// Services answer "success" with nonsense, so a feed's reply is judged by the points that it yields.
import { DAY_MS, MINUTE_MS } from '../domain/freshness';
import { startStopwatch } from '../utils/stopwatch';
import { SourceFault } from './sourceFault';

// A live list can shift a little between pages.
const LEAST_SHARE_OF_ROWS = 0.99;

const LEAST_ROWS_TO_JUDGE = 20;
// Some cities have under twenty stations, and not one sound row among ten is no chance either.
const LEAST_ROWS_ALL_UNSOUND = 10;

const COPY_VOUCHES_FOR_MS = 7 * DAY_MS;
const LEAST_POINTS_LOST = 10;
const LOST_ONE_IN = { bike: 5, scooter: 2, car: 2 };
const SECOND_OPINION_AFTER_MS = 5 * MINUTE_MS;

export const missingRows = ({ rowsRead, rowsDue, endsEarly }) => {
  if (endsEarly) return new SourceFault('incomplete', `nothing after row ${rowsRead}`);
  if (rowsRead >= rowsDue * LEAST_SHARE_OF_ROWS) return null;
  return new SourceFault('incomplete', `${rowsRead} of ${rowsDue} rows`);
};

const unsoundRows = ({ tally }) => {
  // Rows of operators that the config leaves out are never read.
  const rows = tally.rows - tally.unlisted;
  const unsound = tally.invalid + tally.withoutFigure;
  const leastRows = unsound >= rows ? LEAST_ROWS_ALL_UNSOUND : LEAST_ROWS_TO_JUDGE;
  if (rows < leastRows || unsound * 2 <= rows) return null;
  const missing = Array.from(tally.missingFields).join(', ');
  return new SourceFault(
    'invalidRows',
    `${unsound} of ${rows}${missing && `, missing ${missing}`}`,
  );
};

const isGreatLoss = (kind, before, after) => {
  const lost = before - after;
  return after === 0 ? lost > 0 : lost >= LEAST_POINTS_LOST && lost * LOST_ONE_IN[kind] >= before;
};

const agree = (kind, one, other) =>
  !isGreatLoss(kind, one, other) && !isGreatLoss(kind, other, one);

/** Its fault carries the `doubt` to hold against the next reply. */
const lostPoints = ({ kind, points }, { good, doubt }) => {
  const count = points.length;
  if (!good || good.age() >= COPY_VOUCHES_FOR_MS || !isGreatLoss(kind, good.count, count)) {
    return null;
  }
  const agreed = doubt && agree(kind, doubt.count, count);
  const mayBeTrue = kind !== 'bike' || count > 0;
  if (mayBeTrue && agreed && doubt.age() >= SECOND_OPINION_AFTER_MS) return null;
  return Object.assign(new SourceFault('shrunk', `${count} points, down from ${good.count}`), {
    doubt: agreed ? doubt : { count, age: startStopwatch() },
  });
};

const RULES = [
  { faultIn: missingRows, readsAgain: true },
  { faultIn: unsoundRows, readsAgain: false },
  { faultIn: lostPoints, readsAgain: false },
];

/**
 * The `{ fault, readsAgain }` of the first rule that a reply breaks, or null for a good reply.
 * - `reply` is `{ kind, points, tally, rowsRead, rowsDue, endsEarly }`. `rowsRead` leaves out the
 *   rows that another page had given, and `rowsDue` is what the pages vouch for.
 * - `history` may hold the feed's last `good` reply, and the `doubt`: the reply since then that was
 *   refused for a loss. Each is `{ count, age }`, with its points counted and `age()` in ms.
 */
export const objectionTo = (reply, history = {}) => {
  for (const { faultIn, readsAgain } of RULES) {
    const fault = faultIn(reply, history);
    if (fault) return { fault, readsAgain };
  }
  return null;
};
