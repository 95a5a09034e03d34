import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { PALETTES } from '../../src/theme/palette';
import { phone } from '../support/phone';
import { CITY_HALL } from '../support/places';
import { launchAt, openList, openSettings, tap, withServices } from '../support/wholeApp';

withServices();

test.each([
  ['the list', openList],
  ['Settings', openSettings],
])('%s hides the map, and a visit leaves no second map behind', async (_, openScreen) => {
  await launchAt(CITY_HALL);
  await openScreen();
  const { contentStyle, stackPresentation } = screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .at(-1).props;
  expect(StyleSheet.flatten(contentStyle).backgroundColor).toBe(PALETTES.light.page);
  // A modal would cost iOS its swipe back.
  if (Platform.OS === 'ios') expect(stackPresentation).toBe('push');

  await tap('back');
  expect(phone.mapsMade).toBe(1);
});
