import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND, shiftWallClock } from '../support/clocks';
import { phone } from '../support/phone';
import { CITY_HALL, station } from '../support/places';
import { EVEN_IF_COVERED, launchAt, openList, tap, wait, withServices } from '../support/wholeApp';

const rig = withServices();

const restock = (bikes) => (rig.standIn.dataset.seoul[1] = station('NEAR', 400, bikes));

describe.each([
  ['the list', openList, 'row-seoulbike:NEAR'],
  ['the sheet', () => tap('marker-seoulbike:NEAR'), 'point-sheet'],
])('opening %s', (_, openIt, testID) => {
  const expectBikes = (count) =>
    expect(screen.getByTestId(testID)).toHaveTextContent(new RegExp(`${count} bikes`));

  beforeEach(async () => {
    await launchAt(CITY_HALL);
    restock(9);
  });

  test('spends no call on fresh data', async () => {
    const calls = rig.standIn.dataCalls().length;
    await wait(55 * SECOND);
    await openIt();
    expectBikes(3);
    expect(rig.standIn.dataCalls()).toHaveLength(calls);
  });

  test('refreshes counts over a minute old, and leaves the garages', async () => {
    await wait(61 * SECOND);
    await openIt();
    expectBikes(9);
    expect(rig.callsTo('portal-car')).toBe(1);
  });

  test.each([110, 3600])(
    'refreshes old counts that a clock set back %d s makes look young',
    async (seconds) => {
      await wait(2 * MINUTE);
      shiftWallClock(-seconds * SECOND);
      await openIt();
      expectBikes(9);
    },
  );

  test('refreshes counts that aged in a deep sleep', async () => {
    shiftWallClock(2 * MINUTE);
    await openIt();
    expectBikes(9);
  });
});

test('markers hold still under a covering screen, and catch up when it goes', async () => {
  const label = () =>
    screen.getByTestId('marker-seoulbike:NEAR', EVEN_IF_COVERED).props.accessibilityLabel;
  await launchAt(CITY_HALL);
  restock(9);
  await wait(61 * SECOND);
  rig.holdReplies();
  await openList();

  phone.renderedMarkers.clear();
  await rig.answerAll();
  expect(screen.getByTestId('row-seoulbike:NEAR')).toHaveTextContent(/9 bikes/);
  expect(label()).toContain('3 bikes');
  expect(phone.renderedMarkers.size).toBe(0);

  await tap('back');
  expect(label()).toContain('9 bikes');
});
