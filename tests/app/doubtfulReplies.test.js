import { screen } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, SECOND, shiftWallClock } from '../support/clocks';
import { standAt } from '../support/phone';
import { CITY_HALL, SEJONG, smallDataset } from '../support/places';
import { describeWithRecordings, recordings } from '../support/recordings';
import {
  ageText,
  happen,
  isGrey,
  launch,
  launchAt,
  open,
  openList,
  pullList,
  quit,
  rowIds,
  searchEnds,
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

describe('when every scooter is gone from the reply', () => {
  beforeEach(async () => {
    await launchAt(SEJONG);
    await quit();
    rig.standIn.dataset.scooters = {};
    rig.standIn.calls.length = 0;
    await wait(DAY);
    await launch();
  });

  test('the saved ones stay, the rider is told, and no more calls are spent', async () => {
    await seeText(/Scooter data unavailable/);
    expect([usableOf('scooter'), isGrey('nearest-scooter')]).toEqual(['2', true]);
    await wait(10 * MINUTE);
    expect(rig.callsTo('portal-scooter')).toBe(2);
  });

  test('a rider who opens the app once a day is rid of them the next day', async () => {
    await quit();
    await wait(DAY);
    await launch();
    expect(usableOf('scooter')).toBe('0');
    expect(screen.queryByText(/data unavailable/)).toBeNull();
  });
});

test('with the clock set back three hours, an empty Seoul is still not believed', async () => {
  await launchAt(CITY_HALL);
  await quit();
  shiftWallClock(-3 * HOUR);
  rig.standIn.dataset.seoul = [];
  await launch();
  await seeText(/Public bike data unavailable/);
  expect(usableOf('bike')).toBe('1');
});

test('a clock that steps back during a fetch does not grey the reply', async () => {
  standAt(CITY_HALL);
  rig.holdReplies();
  await open();
  await happen(() => shiftWallClock(-5 * SECOND));
  await rig.answerAll();
  await searchEnds();
  expect([isGrey('nearest-bike'), ageText()]).toEqual([false, null]);
});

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
    [HOUR - MINUTE, undefined],
    [HOUR, '1'],
  ])('is kept across a relaunch for under an hour (%d ms)', async (ms, count) => {
    await quit();
    await wait(ms);
    await launch();
    expect(usableOf('car')).toBe(count);
  });
});
