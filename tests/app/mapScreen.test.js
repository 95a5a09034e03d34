import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { phone, walkTo } from '../support/phone';
import { CITY_HALL, northOf } from '../support/places';
import {
  dragTo,
  eventually,
  happen,
  launchAt,
  returnToStaleData,
  searchEnds,
  tap,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

test('markers do not render for a GPS tick or an unchanged refresh, and two at most for a selection', async () => {
  const rendersFor = async (deed) => {
    phone.renderedMarkers.clear();
    await deed();
    return phone.renderedMarkers.size;
  };
  await launchAt(CITY_HALL);
  const tracking = screen.getAllByTestId(/^marker-/).filter(({ props }) => props.tracksViewChanges);
  expect(tracking.length).toBe(0);

  expect(await rendersFor(() => happen(() => walkTo(northOf(CITY_HALL, 15))))).toBe(0);
  const calls = rig.standIn.dataCalls().length;
  expect(await rendersFor(returnToStaleData)).toBe(0);
  expect(rig.standIn.dataCalls().length).toBeGreaterThan(calls);
  await tap('marker-seoulbike:NEAR');
  expect(await rendersFor(() => tap('marker-socar:SEOUL'))).toBeLessThanOrEqual(2);
});

test('a screen reader hears the count after each search, even an unchanged one', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await launchAt(CITY_HALL);
  await eventually(() => expect(announce.mock.calls).toEqual([['Search finished: 3 found']]));

  announce.mockClear();
  await dragTo(northOf(CITY_HALL, 300));
  await tap('re-search');
  await searchEnds();
  await eventually(() => expect(announce.mock.calls).toEqual([['Search finished: 3 found']]));
});

describe('Mapbox tiles', () => {
  test('are left out without a token', async () => {
    await launchAt(CITY_HALL);
    expect(screen.getByTestId('circle')).toBeOnTheScreen();
    expect(screen.queryByTestId('tiles')).toBeNull();
  });

  test('are mounted with one', async () => {
    phone.settings.mapbox.token = 'pk.dummy';
    await launchAt(CITY_HALL);
    expect(screen.getByTestId('tiles').props.urlTemplate).toMatch(
      /^https:\/\/api\.mapbox\.com\/.+\{z\}\/\{x\}\/\{y\}.*access_token=pk\.dummy$/,
    );
  });
});
