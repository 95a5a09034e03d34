import { screen, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { phone } from '../support/phone';
import { CITY_HALL } from '../support/places';
import { happen, isShown, launchAt, openList, tap, wait, withServices } from '../support/wholeApp';

withServices();

beforeEach(() => launchAt(CITY_HALL));

/** A finger lands on the screen, as the root of the app hears it, and presses what is there. */
const touch = (testID, pageX = 80) => {
  const nativeEvent = { pageX, pageY: 700, timestamp: performance.now() };
  screen.getByTestId('app').props.onStartShouldSetResponderCapture({ nativeEvent });
  return tap(testID);
};

const hasOpened = () => phone.opened.length > 0;
const hasBikesOff = () => !isShown('nearest-bike');

describe.each([
  ['List', () => {}, 'list-button', 'row-seoulbike:NEAR', hasOpened],
  ['a low marker', () => {}, 'marker-socar:SEOUL', 'open-app', hasOpened],
  ["the list's back arrow", openList, 'back', 'chip-bike', hasBikesOff],
])('after a touch on %s, what appears there', (_, goThere, first, second, hasActed) => {
  test.each([
    ['ignores a second touch at once', 250, 90, false],
    ['takes one 400 ms later', 350, 80, true],
    ['takes one at once from elsewhere', 0, 200, true],
  ])('%s', async (_, pauseMs, pageX, acts) => {
    await goThere();
    await touch(first);
    await wait(pauseMs);
    await touch(second, pageX);
    expect(hasActed()).toBe(acts);
  });
});

test('a control that was there all along takes both touches', async () => {
  await touch('chip-bike');
  expect(hasBikesOff()).toBe(true);
  await touch('chip-bike');
  expect(hasBikesOff()).toBe(false);
});

describe('the sheet', () => {
  beforeEach(() => tap('nearest-bike'));

  test.each([
    ['closes on a long drag', { translationY: 120, velocityY: 0 }, false],
    ['closes on a flick', { translationY: 30, velocityY: 1200 }, false],
    ['stays after a short drag', { translationY: 30, velocityY: 0 }, true],
    [
      'stays after a drag that the system takes over',
      { translationY: 120, state: State.CANCELLED },
      true,
    ],
  ])('%s', async (_, end, staysOpen) => {
    const path = [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.END, ...end }];
    await happen(() => fireGestureHandler(getByGestureTestId('sheet-drag'), path));
    expect(isShown('point-sheet')).toBe(staysOpen);
  });

  test('is dragged by its header, and its body is left to scroll', () => {
    const dragged = within(
      within(screen.getByTestId('point-sheet')).UNSAFE_getByType(GestureDetector),
    );
    expect(dragged.getByText('Station NEAR')).toBeOnTheScreen();
    expect(dragged.queryByTestId('sheet-body')).toBeNull();
  });
});
