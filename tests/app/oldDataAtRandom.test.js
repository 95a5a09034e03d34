import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND, shiftWallClock } from '../support/clocks';
import { setConnected } from '../support/phone';
import { CITY_HALL, SEJONG, smallDataset } from '../support/places';
import {
  ageText,
  chooseRadius,
  dragTo,
  happen,
  launchAt,
  leaveAndReturn,
  markerIds,
  open,
  quit,
  tap,
  tapLabel,
  tapMyLocation,
  wait,
  withServices,
} from '../support/wholeApp';

const SLACK_MS = SECOND;
const UNITS = { min: MINUTE, h: HOUR, day: DAY };
const SPANS = [5 * SECOND, 40 * SECOND, 70 * SECOND, 4 * MINUTE, 6 * MINUTE, 3 * HOUR];
const FAULTS = [{ form: 'http-500' }, { drop: true }, { form: 'gateway-xml', code: 22 }];
const SOURCES = ['seoul-bike', 'portal-bike', 'portal-scooter'];

const rig = withServices();

let sleptMs = 0;
const trueTime = () => performance.now() + sleptMs;

/**
 * Makes each reply's bike counts or batteries a new figure, from 10 to 99. Returns when each figure
 * was served, so that the age of what is on screen can be told without asking the app.
 */
const serveDatedFigures = () => {
  const served = { bike: [], scooter: [] };
  const datedDataset = () => {
    const dataset = smallDataset();
    const { source } = rig.standIn.calls.at(-1);
    if (!SOURCES.includes(source)) return dataset;
    const times = served[source === 'portal-scooter' ? 'scooter' : 'bike'];
    if (times.at(-1) !== trueTime()) times.push(trueTime());
    const figure = String(10 + ((times.length - 1) % 90));
    for (const row of [
      dataset.seoul,
      ...Object.values({ ...dataset.bikes, ...dataset.scooters }),
    ].flat()) {
      Object.assign(row, { parkingBikeTotCnt: figure, bcyclTpkctNocs: figure, battery: figure });
    }
    return dataset;
  };
  Object.defineProperty(rig.standIn, 'dataset', { get: datedDataset });
  return (kind, figure) => served[kind].findLast((_, index) => 10 + (index % 90) === figure);
};

/** Each marker, card and row on screen that shows a count or a battery. */
const figuresOnScreen = (servedAt) =>
  screen.queryAllByTestId(/^(marker-|row-|nearest-(bike|scooter)$)/).flatMap(({ props }) => {
    const label = props.accessibilityLabel;
    const [, bikes, battery] = label.match(/(\d+) bikes|(\d+)%/) ?? [];
    if (!bikes && !battery) return [];
    const ageMs = trueTime() - servedAt(bikes ? 'bike' : 'scooter', Number(bikes ?? battery));
    expect(ageMs).toBeGreaterThanOrEqual(0);
    return [{ label, ageMs }];
  });

/** The greatest age that the screen owns up to. */
const admittedAgeMs = () => {
  const text = ageText();
  if (text === null) return MINUTE;
  if (text.includes('Old data')) return Infinity;
  const [, count, unit] = text.match(/(\d+) (min|h|day)s? ago/);
  return (Number(count) + 1) * UNITS[unit];
};

const looksFresherThanItIs = ({ label, ageMs }) =>
  ageMs - SLACK_MS > admittedAgeMs() ||
  (ageMs - SLACK_MS > 5 * MINUTE && !label.includes('Old data'));

const oneOf = (choices, pick) => choices[pick % choices.length];

const tapIfShown = (testID) => screen.queryByTestId(testID) && tap(testID);

const onTheMap = (deed) => async (pick) => {
  await tapIfShown('back');
  await deed(pick);
};

const ACTS = {
  list: () => tapIfShown('list-button'),
  back: () => tapIfShown('back'),
  age: () => tapIfShown('data-age'),
  locate: onTheMap(() => tapMyLocation()),
  chip: onTheMap((pick) => tap(oneOf(['chip-bike', 'chip-scooter'], pick))),
  radius: onTheMap((pick) => chooseRadius(oneOf(['500 m', '1 km', '2 km'], pick))),
  search: onTheMap(async (pick) => {
    await dragTo(oneOf([CITY_HALL, SEJONG], pick));
    await tap('re-search');
  }),
  sheet: onTheMap(async (pick) => {
    const id = oneOf(markerIds(), pick);
    if (!id) return;
    await tap(`marker-${id}`);
    await tapLabel('Close');
  }),
  idle: (pick) => wait(oneOf(SPANS.slice(0, -1), pick)),
  absence: (pick) => leaveAndReturn(() => wait(oneOf(SPANS, pick))),
  hold: () => rig.holdReplies(),
  answerOne: (pick) => happen(() => oneOf(rig.pending, pick)?.answer()),
  failOne: (pick) => happen(() => oneOf(rig.pending, pick)?.fail()),
  fault: (pick) => rig.standIn.tell(oneOf(SOURCES, pick), oneOf(FAULTS, Math.floor(pick / 3))),
  offline: () => happen(rig.goOffline),
  mend: async () => {
    rig.standIn.tell('all');
    await happen(() => setConnected(true));
    await rig.answerAll();
  },
  clockForward: (pick) => shiftWallClock(oneOf(SPANS, pick)),
};

// A sleep or a restart loses the monotonic clock. With the wall clock set back too, no app could
// tell the age, so the two kinds of jump get runs of their own.
test.each([
  ['clocks set back', { clockBack: (pick) => shiftWallClock(-oneOf(SPANS, pick)) }],
  [
    'deep sleeps and restarts',
    {
      sleep: (pick) =>
        leaveAndReturn(() => {
          sleptMs += oneOf(SPANS, pick);
          shiftWallClock(oneOf(SPANS, pick));
        }),
      restart: async (pick) => {
        await quit();
        await wait(oneOf(SPANS, pick));
        await open();
      },
    },
  ],
])('through random acts, faults and %s, nothing looks fresher than it is', async (_, jumps) => {
  const steps = { ...ACTS, ...jumps };
  const names = [...Object.keys(steps), ...Object.keys(jumps), 'idle', 'absence'];
  const agesSeen = [];

  const run = async (script) => {
    await rig.startOver();
    const servedAt = serveDatedFigures();
    await launchAt(SEJONG);
    for (const [name, pick] of script) {
      await steps[name](pick);
      const figures = figuresOnScreen(servedAt);
      expect({ after: name, tooFresh: figures.filter(looksFresherThanItIs) }).toEqual({
        after: name,
        tooFresh: [],
      });
      agesSeen.push(...figures.map(({ ageMs }) => ageMs));
    }
  };

  const step = fc.tuple(fc.constantFrom(...names), fc.nat(89));
  const scripts = fc.noBias(fc.array(step, { minLength: 60, maxLength: 60 }));
  await fc.assert(fc.asyncProperty(scripts, run), { seed: 2027, numRuns: 4, endOnFailure: true });

  const seenBetween = (low, high) => agesSeen.filter((ms) => ms >= low && ms < high).length;
  expect(seenBetween(0, MINUTE)).toBeGreaterThan(10);
  expect(seenBetween(MINUTE, 5 * MINUTE)).toBeGreaterThan(10);
  expect(seenBetween(5 * MINUTE, Infinity)).toBeGreaterThan(10);
});
