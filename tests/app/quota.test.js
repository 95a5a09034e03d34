import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { seedDataset } from '../../stand-in/seededData';
import { DAY, SECOND } from '../support/clocks';
import { CITY_HALL } from '../support/places';
import { describeWithRecordings, recordings } from '../support/recordings';
import {
  ageText,
  chooseRadius,
  dragTo,
  expectRingAt,
  launchAt,
  leaveAndReturn,
  ring,
  searchEnds,
  tap,
  wait,
  withServices,
} from '../support/wholeApp';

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
    expectRingAt(centre);
    await wait(2 * SECOND);
  }
  await chooseRadius('2 km');
  expect(ring().radiusM).toBe(2000);
  await chooseRadius('500 m');
  expect(ring().radiusM).toBe(500);

  const sources = rig.standIn.dataCalls().map(({ source }) => source);
  expect(sources.sort()).toEqual(['portal-car', 'seoul-bike', 'seoul-bike', 'seoul-bike']);
});

describeWithRecordings('in central Sejong', () => {
  const callsFor = async (deed) => {
    rig.standIn.calls.length = 0;
    await deed();
    await searchEnds();
    return rig.standIn
      .dataCalls()
      .map(({ source, params }) => params.providerName ?? params.lcgvmnInstCd ?? source)
      .sort();
  };

  test("a refresh leaves out the frozen feed, and Daejeon's stations for a day", async () => {
    rig.standIn.dataset = recordings();
    expect(await callsFor(() => launchAt({ lat: 36.48, lng: 127.289 }))).toHaveLength(9);
    await wait(61 * SECOND);
    expect(await callsFor(() => tap('data-age'))).toEqual([
      '3611000000',
      'GBIKE',
      'GBIKE',
      'GBIKE',
    ]);
    expect(ageText()).toBeNull();
    expect(await callsFor(() => leaveAndReturn(() => wait(DAY)))).toHaveLength(9);
  });
});
