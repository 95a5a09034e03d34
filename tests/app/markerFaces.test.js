import { render, screen } from '@testing-library/react-native';
import { providers } from '../../config/regions.json';
import { operatorLook } from '../../src/components/common/operatorLook';
import MarkerFace from '../../src/components/map/faces/MarkerFace';
import { toMarkers } from '../../src/components/map/markers';
import { createClusterer } from '../../src/domain/map/clustering';
import { DEFAULT_MINIMUMS } from '../../src/domain/mobilityPoint';
import { followDeviceLanguage, localName } from '../../src/i18n';
import { deviceLanguages } from '../../src/i18n/deviceLanguages';
import { PALETTES } from '../../src/theme/palette';
import { CENTRE, PHONE, at, leadsOf, rank } from '../support/scatteredPoints';

jest.mock('../../src/i18n/deviceLanguages');

const speak = (language) => {
  deviceLanguages.mockReturnValue([language]);
  followDeviceLanguage();
};

beforeEach(() => speak('en'));

const colourOf = (id) => providers.find((provider) => provider.id === id).colour;

/** Draws the one marker that these points make. */
const draw = (found, { nearest = false, selectedId, oldKind } = {}) => {
  const points = rank(found);
  const clusters = createClusterer(points, nearest ? leadsOf(points) : []).clustersIn({
    centre: CENTRE,
    zoom: 16,
    ...PHONE,
  });
  const isGrey = ({ kind, frozen }) => Boolean(frozen) || kind === oldKind;
  const markers = toMarkers(clusters, {
    providers,
    minimums: DEFAULT_MINIMUMS,
    selectedId,
    isGrey,
  });
  expect(markers).toHaveLength(1);
  render(<MarkerFace {...markers[0].face} scheme="light" />);
  return { ...markers[0], drawn: JSON.stringify(screen.toJSON()) };
};

const empty = at('bike', 'empty', 90, { availableCount: 0 });
const frozen = at('scooter', 'frozen', 95, { providerId: 'alpaca', frozen: true });

test('the nearest station is gold, and counts only the usable points under it', () => {
  const marker = draw([at('bike', 'a', 100), at('bike', 'b', 110), empty], { nearest: true });
  expect(marker).toMatchObject({
    testID: 'marker-a',
    label: expect.stringMatching(/1 more station nearby$/),
  });
  expect(marker.drawn).toContain(PALETTES.light.accent);
  ['Eoulling', '3', '+1'].forEach((text) => expect(screen.getByText(text)).toBeTruthy());
});

test('one usable point among unusable ones is that point, with no "+N"', () => {
  const marker = draw([at('scooter', 'a', 100), empty, frozen]);
  expect(marker.testID).toBe('marker-a');
  expect(marker.drawn).not.toContain(PALETTES.light.accent);
  expect(screen.getByText('80%')).toBeTruthy();
  expect(screen.queryByText(/\+/)).toBeNull();
});

describe('a cluster', () => {
  const mixed = [
    at('bike', 'a', 100),
    at('bike', 'b', 105),
    at('scooter', 'c', 110),
    empty,
    frozen,
  ];

  test('counts what can be rented, each kind in the colour of its operator', () => {
    const marker = draw(mixed);
    expect(marker).toMatchObject({ testID: 'cluster-a', label: 'Group: 6 bikes, 1 scooter' });
    ['6', '1'].forEach((text) => expect(screen.getByText(text)).toBeTruthy());
    ['eoulling', 'gcoo'].forEach((id) => expect(marker.drawn).toContain(colourOf(id)));
  });

  test('wears no operator colour over two operators', () => {
    const { drawn } = draw([at('car', 'a', 100), at('car', 'b', 110, { providerId: 'gcar' })]);
    ['socar', 'gcar'].forEach((id) => expect(drawn).not.toContain(colourOf(id)));
  });

  test('greys the kind whose data is old, and says so', () => {
    const { drawn, label } = draw(mixed, { oldKind: 'scooter' });
    expect(label).toMatch(/Old data$/);
    expect(drawn).toContain(colourOf('eoulling'));
    expect(drawn).not.toContain(colourOf('gcoo'));
  });

  test('with nothing usable has no figure and no colour', () => {
    const { drawn, label } = draw([empty, frozen]);
    expect(label).toBe('Group of 2, none usable now, Old data');
    expect(screen.queryByText(/\d/)).toBeNull();
    expect(drawn).not.toContain(colourOf('eoulling'));
  });
});

test('an empty station shows its name and figure only while selected', () => {
  draw([empty]);
  expect(screen.queryByText('0')).toBeNull();
  draw([empty], { selectedId: 'empty' });
  ['Eoulling', '0'].forEach((text) => expect(screen.getByText(text)).toBeTruthy());
});

describe("an operator's mark", () => {
  test.each(['en', 'ko'])('is whole words of its name, and no other has it (%s)', (language) => {
    speak(language);
    const marks = providers.map((provider) => operatorLook(provider).mark);
    expect(new Set(marks).size).toBe(providers.length);
    providers.forEach((provider, index) => {
      const name = localName(provider);
      expect([name, name.split(' ')[0]]).toContain(marks[index]);
    });
  });

  test('is its initials where not even one word fits', () => {
    const provider = { id: 'new', kind: 'bike', displayName: 'Chungcheongnam public bikes' };
    expect(operatorLook(provider).mark).toBe('CPB');
  });
});
