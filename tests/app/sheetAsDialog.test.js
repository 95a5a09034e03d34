import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { phone } from '../support/phone';
import { CITY_HALL } from '../support/places';
import { happen, isShown, launchAt, tap, wait, withServices } from '../support/wholeApp';

withServices();

test.each([
  ['nearest-bike', 'point-sheet', 'Station NEAR'],
  ['filters', 'filter-sheet', 'Filters'],
  ['locate', 'offer-sheet', 'Location is off'],
])(
  '%s opens a named dialog that takes the focus, hides the rest, and gives it back',
  async (opener, testID, name) => {
    const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
    const focused = () => sendEvent.mock.lastCall[0].props;
    phone.locationSwitchedOn = false;
    await launchAt(CITY_HALL);
    await tap(opener);
    await wait(200);

    const { props } = screen.getByTestId(testID);
    expect(props).toMatchObject({ role: 'dialog', 'aria-label': name });
    expect(focused().testID).toBe('sheet-title');
    expect(screen.queryAllByTestId(/^(chip-|marker-|find$)/)).toEqual([]);

    await happen(props.onAccessibilityEscape);
    expect([isShown(testID), focused().testID]).toEqual([false, opener]);
    expect(screen.getByTestId('chip-bike')).toBeOnTheScreen();
  },
);
