import { BUILT_IN_CONFIG } from '../../src/api/builtInConfig';
import { metresBetween } from '../../src/domain/distance';
import { seedDataset } from '../../stand-in/seededData';
import { SECOND } from '../support/clocks';
import { CITY_HALL } from '../support/places';
import { chooseRadius, dragTo, launchAt, ring, tap, wait, withServices } from '../support/wholeApp';

const rig = withServices(() => seedDataset(BUILT_IN_CONFIG));

test('ten re-searches near City Hall make four calls, and a radius change none', async () => {
  await launchAt(CITY_HALL);
  for (let turn = 0; turn < 10; turn += 1) {
    const centre = {
      lat: CITY_HALL.lat + 0.017 * Math.sin(turn),
      lng: CITY_HALL.lng + 0.022 * Math.cos(turn),
    };
    await dragTo(centre);
    await tap('re-search');
    expect(metresBetween(ring().centre, centre)).toBeLessThan(1);
    await wait(2 * SECOND);
  }
  await chooseRadius('2 km');
  expect(ring().radiusM).toBe(2000);
  await chooseRadius('500 m');
  expect(ring().radiusM).toBe(500);

  const sources = rig.standIn.dataCalls().map(({ source }) => source);
  expect(sources.sort()).toEqual(['portal-car', 'seoul-bike', 'seoul-bike', 'seoul-bike']);
});
