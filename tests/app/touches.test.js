import { screen, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { phone } from '../support/phone';
import { CITY_HALL, garage, northOf } from '../support/places';
import {
  happen,
  isShown,
  launchAt,
  openList,
  quit,
  tap,
  textIn,
  wait,
  walk,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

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

describe('a card that changes under the finger', () => {
  const button = () => screen.getByTestId('nearest-open-car');
  const event = { nativeEvent: {}, persist: () => {}, currentTarget: { measure: () => {} } };

  beforeEach(async () => {
    await quit();
    phone.stored.clear();
    phone.installed = ['socar-v2://', 'greencar://'];
    rig.standIn.dataset.garages = [
      garage('S', northOf(CITY_HALL, 60)),
      garage('G', northOf(CITY_HALL, -70), '2'),
    ];
    await launchAt(CITY_HALL);
    await happen(() => button().props.onResponderGrant(event));
    await walk(northOf(CITY_HALL, -15));
    expect(textIn('nearest-car')).toContain('G car');
  });

  test('opens what it showed when pressed', async () => {
    await happen(() => button().props.onResponderRelease(event));
    expect(phone.opened).toEqual(['socar-v2://']);
  });

  test('opens what it shows now for a screen reader, once that touch is called off', async () => {
    await happen(() => button().props.onResponderTerminate(event));
    await wait(1000);
    await tap('nearest-open-car');
    expect(phone.opened).toEqual(['greencar://']);
  });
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
