import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '../support/phone';
import { CITY_HALL, northOf } from '../support/places';
import { happen, launchAt, withServices } from '../support/wholeApp';

// Jest cannot see inside a DOM component, so only what crosses into the web view is checked.
jest.mock('../../src/components/map/LeafletMap', () => {
  const { View } = require('react-native');
  return function WebViewMap(props) {
    return <View testID="web-view-map" given={props} />;
  };
});

withServices();

const given = () => screen.getByTestId('web-view-map').props.given;

test("without a Google key, Android's map gets plain data and working callbacks", async () => {
  phone.settings.hasAndroidMapKey = false;
  await launchAt(CITY_HALL);
  expect(phone.map === null).toBe(Platform.OS === 'android');
  if (Platform.OS !== 'android') return;

  const { onViewSettled, onTouch, onPressMap, onPressMarker, ...data } = given();
  expect(JSON.parse(JSON.stringify(data))).toEqual(data);
  expect(data).toMatchObject({ ring: { centre: CITY_HALL, radiusM: 1000 }, rider: CITY_HALL });

  const marker = data.markers.find(({ testID }) => testID === 'marker-seoulbike:NEAR');
  await happen(() => onPressMarker(marker.id));
  expect(screen.getByText('Station NEAR')).toBeOnTheScreen();
  await happen(onPressMap);
  expect(screen.queryByTestId('point-sheet')).toBeNull();

  await happen(onTouch);
  const view = { centre: northOf(CITY_HALL, 900), zoom: 14, width: 400, height: 800 };
  await happen(() => onViewSettled(view));
  expect(screen.getByTestId('re-search')).toBeEnabled();
});
