// Missing data is never put as "no rides", and the operator's own app still works.
import { screen } from '@testing-library/react-native';
import { phone } from '../support/phone';
import { BUSAN, SEJONG, garage, northOf } from '../support/places';
import {
  isShown,
  launchAt,
  openList,
  openSettings,
  setFilters,
  tap,
  textIn,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

describe('where the garages have nothing of an operator', () => {
  beforeEach(() => {
    rig.standIn.dataset.garages = [garage('BUSAN', northOf(BUSAN, 300), '2')];
    phone.installed = ['socar-v2://'];
  });

  test.each([
    ['a card', () => {}, 'left-out', /leaves out Socar here/],
    ['the list', openList, 'list', /leaves out Socar here/],
    ['the filters', () => tap('filters'), 'filter-operator-socar', /leaves it out here/],
  ])('%s says so, and opens its app', async (_, goThere, testID, words) => {
    await launchAt(BUSAN);
    await goThere();
    expect([textIn(testID), isShown('open-operator-gcar')]).toEqual([
      expect.stringMatching(words),
      false,
    ]);
    await tap('open-operator-socar');
    expect(phone.opened).toEqual(['socar-v2://']);
  });

  test("a member of it gets that as the car card, and the way back to the other's", async () => {
    await launchAt(BUSAN);
    await setFilters('filter-operator-gcar');
    expect(textIn('nearest-car')).toContain('leaves out Socar here');
    expect(isShown('empty-message')).toBe(false);
    await tap('filter-clear');
    expect(textIn('nearest-car')).toContain('Garage BUSAN');
  });

  test('with none at all there is no "0" and no "No rides", and a store is the fallback', async () => {
    await launchAt(SEJONG);
    await tap('chip-bike');
    await tap('chip-scooter');
    expect(textIn('nearest-car')).toContain('leaves out Socar and G car here');
    expect([textIn('chip-car'), isShown('empty-message')]).toEqual([
      expect.stringMatching(/Car-share$/),
      false,
    ]);
    await tap('open-operator-gcar');
    expect(phone.opened).toEqual([expect.stringMatching(/^https:/)]);
    await openList();
    expect(screen.queryByText(/^No rides/)).toBeNull();
  });
});

test("a failed feed's card offers its operators' apps beside Retry", async () => {
  rig.standIn.tell('portal-scooter', { form: 'http-500' });
  await launchAt(SEJONG);
  expect(textIn('chip-scooter')).toMatch(/Scooter!$/);
  await tap('open-operator-gcoo');
  expect(phone.opened).toHaveLength(1);
  rig.standIn.tell('all');
  await tap('retry-scooter');
  expect(textIn('nearest-scooter')).toContain('45%');
});

test.each([
  [['socar', 'gcar'], /^Nationwide: Socar, G car\./],
  [['gcar'], /^Nationwide: G car\./],
  [[], /^No area has data for this type yet\.$/],
])('with the car operators %j, Settings names just those', async (kept, line) => {
  const { config } = rig.standIn;
  config.providers = config.providers.filter(({ id, kind }) => kind !== 'car' || kept.includes(id));
  await launchAt(BUSAN);
  await openSettings();
  expect(screen.getByText(line)).toBeOnTheScreen();
});
