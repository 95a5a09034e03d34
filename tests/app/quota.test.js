import { waitFor } from '@testing-library/react-native';
import { BUILT_IN_CONFIG } from '../../src/api/builtInConfig';
import { createAppModel } from '../../src/state/createAppModel';
import { seedDataset } from '../../stand-in/seededData';
import { standAt } from '../support/phone';
import { CITY_HALL } from '../support/places';
import { withServices } from '../support/wholeApp';

const rig = withServices(() => seedDataset(BUILT_IN_CONFIG));

test('ten re-searches near City Hall make four calls, and a radius change none', async () => {
  standAt(CITY_HALL);
  const { store, actions, start } = createAppModel();
  const stop = start();
  const searchEnds = () => waitFor(() => expect(store.getState().result.status).toBe('ok'));
  await searchEnds();

  jest.useFakeTimers({ doNotFake: ['Date', 'performance', 'nextTick', 'setImmediate'] });
  for (let turn = 0; turn < 10; turn += 1) {
    const centre = {
      lat: CITY_HALL.lat + 0.017 * Math.sin(turn),
      lng: CITY_HALL.lng + 0.022 * Math.cos(turn),
    };
    actions.settleView({ ...store.getState().view, centre });
    actions.reSearch();
    expect(store.getState().result).toMatchObject({ status: 'ok', query: { centre } });
    jest.advanceTimersByTime(2000);
  }
  jest.useRealTimers();
  for (const radiusM of [2000, 500]) {
    actions.setRadius(radiusM);
    await searchEnds();
  }
  stop();

  const sources = rig.standIn.dataCalls().map(({ source }) => source);
  expect(sources.sort()).toEqual(['portal-car', 'seoul-bike', 'seoul-bike', 'seoul-bike']);
});
