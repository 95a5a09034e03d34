import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { phone } from '../support/phone';
import { CITY_HALL, northOf } from '../support/places';
import { happen, launchAt, searchEnds, tap, withServices } from '../support/wholeApp';

// Jest cannot see inside a DOM component, so only what crosses into the web view is checked.
jest.mock('../../src/components/map/leaflet/LeafletMap', () => {
  const { useState } = require('react');
  const { View } = require('react-native');
  return function WebViewMap({ dom, ...given }) {
    const [openedAt] = useState(given.camera);
    return <View testID="web-view-map" {...{ dom, given, openedAt }} />;
  };
});

withServices();

const PANNED = { centre: northOf(CITY_HALL, 900), zoom: 14 };

const webView = () => screen.getByTestId('web-view-map').props;

const launchWithoutKey = () => {
  phone.settings.hasAndroidMapKey = false;
  return launchAt(CITY_HALL);
};

const pan = async () => {
  await happen(webView().given.onTouch);
  await happen(() => webView().given.onViewSettled({ ...PANNED, width: 400, height: 800 }));
};

const killRenderer = () => happen(() => webView().dom.onRenderProcessGone());

test('without a Google key, only Android leaves the native map', async () => {
  await launchWithoutKey();
  expect(phone.map === null).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'android') {
  test('the web view gets plain data and working callbacks', async () => {
    await launchWithoutKey();
    const { onViewSettled, onTouch, onPressMap, onPressMarker, ...data } = webView().given;
    expect(JSON.parse(JSON.stringify(data))).toEqual(data);
    expect(data).toMatchObject({ ring: { centre: CITY_HALL, radiusM: 1000 }, rider: CITY_HALL });

    const marker = data.markers.find(({ testID }) => testID === 'marker-seoulbike:NEAR');
    await happen(() => onPressMarker(marker.id));
    expect(screen.getByTestId('point-sheet')).toHaveTextContent(/Station NEAR/);
    await happen(onPressMap);
    expect(screen.queryByTestId('point-sheet')).toBeNull();

    await pan();
    expect(screen.getByTestId('re-search')).toBeEnabled();
  });

  test('the web view is told the font scale that it will apply', async () => {
    await launchWithoutKey();
    expect(Dimensions.get('window').fontScale).not.toBe(1);
    expect(webView().given.textZoom).toBe(Dimensions.get('window').fontScale);
  });

  test('a killed web view opens again where the rider left it, and obeys later moves', async () => {
    await launchWithoutKey();
    await pan();
    await killRenderer();
    expect(webView().openedAt).toMatchObject(PANNED);
    expect(webView().given.camera).toMatchObject({ ...PANNED, animate: false });

    await tap('locate');
    await searchEnds();
    expect(webView().given.camera.centre).toEqual(CITY_HALL);
    // That move was never reported, and is still where the rider expects to be.
    await killRenderer();
    expect(webView().openedAt.centre).toEqual(CITY_HALL);
  });
}
