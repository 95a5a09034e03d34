import { combineStores } from '../../src/state/combineStores';
import { createReturning } from '../../src/state/stores/returning';
import { createTrips } from '../../src/state/stores/trips';

const selectBoth = ({ trips, returning }) => [trips.goingTo, returning.since !== null];

/** Two of the app's stores, and a list of each change that a screen would hear of. */
const listen = () => {
  const stores = { trips: createTrips(), returning: createReturning() };
  const app = { ...stores, ...combineStores(stores, {}) };
  const heard = [];
  app.state.subscribe((state) => heard.push(selectBoth(state)));
  return { app, heard };
};

test('an act reads each of its writes at once, and screens hear of them together', () => {
  const { app, heard } = listen();
  app.together(() => {
    app.together(() => app.trips.begin('sejong'));
    expect(app.read(selectBoth)).toEqual(['sejong', false]);
    app.returning.begin();
  });
  expect(heard).toEqual([['sejong', true]]);
});

test('screens go on hearing after an act has thrown', () => {
  const { app, heard } = listen();
  const failingAct = () => {
    app.trips.begin('sejong');
    throw new Error('The act broke.');
  };
  expect(() => app.together(failingAct)).toThrow('The act broke.');
  app.trips.callOff();
  expect(heard).toEqual([
    ['sejong', false],
    [null, false],
  ]);
});

test('a write that changes nothing wakes no screen', () => {
  const { app, heard } = listen();
  app.trips.callOff();
  app.together(app.returning.end);
  expect(heard).toEqual([]);
});
