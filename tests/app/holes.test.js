import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../support/clocks';
import { CITY_HALL, smallDataset } from '../support/places';
import { describeWithRecordings, recordings } from '../support/recordings';
import {
  isGrey,
  launch,
  launchAt,
  openList,
  pullList,
  quit,
  rowIds,
  seeText,
  tap,
  textIn,
  wait,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const usableOf = (kind) =>
  screen.getByTestId(`chip-${kind}`).props.accessibilityLabel.match(/(\d+) usable/)?.[1];

/** The hole comes on a refresh and again on the next launch, and the good copy outlives both. */
const expectToOutlive = async (place, kind, count, { source, ...hole }) => {
  await launchAt(place);
  await wait(2 * MINUTE);
  rig.standIn.tell(source, hole);
  for (const askAgain of [() => tap('data-age'), () => quit().then(() => launch())]) {
    await askAgain();
    await seeText(/data unavailable/);
    expect([usableOf(kind), isGrey(`nearest-${kind}`)]).toEqual([count, true]);
  }
};

test('"no data" on every page does not wipe a saved city', () =>
  expectToOutlive(CITY_HALL, 'bike', '1', {
    source: 'seoul-bike',
    form: 'seoul-json',
    code: 'INFO-200',
  }));

describeWithRecordings('on the recordings', () => {
  test('"no data" on page 3 does not take the 122 scooters of Jochiwon', () => {
    rig.standIn.dataset = recordings();
    const hole = { source: 'portal-scooter', form: 'portal-code', code: '03', page: 3 };
    return expectToOutlive({ lat: 36.601, lng: 127.298 }, 'scooter', '122', hole);
  });
});

test('a bike region with no stations and no saved copy has no data, and is not "0"', async () => {
  rig.standIn.dataset.seoul = [];
  await launchAt(CITY_HALL);
  expect([usableOf('bike'), textIn('notice-bike')]).toEqual([undefined, 'No data right now']);
  expect(textIn('nearest-bike')).toContain('No data right now');
  await openList();
  await seeText('This area has no public bike data right now.');
});

describe('an empty garage reply', () => {
  beforeEach(async () => {
    rig.standIn.dataset.garages = [];
    await launchAt(CITY_HALL);
    rig.standIn.dataset = smallDataset();
  });

  test('is asked for again by a pull', async () => {
    await openList();
    await pullList();
    expect(rowIds()).toContain('socar:SEOUL');
  });

  test.each([
    [HOUR - MINUTE, '0'],
    [HOUR, '1'],
  ])('is kept across a relaunch for under an hour (%d ms)', async (ms, count) => {
    await quit();
    await wait(ms);
    await launch();
    expect(usableOf('car')).toBe(count);
  });
});
