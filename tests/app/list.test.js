import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { emptyDataset } from '../../stand-in/rows';
import { passTime } from '../support/clocks';
import { phone } from '../support/phone';
import { CITY_HALL, station } from '../support/places';
import {
  eventually,
  happen,
  launchAt,
  openList,
  rowIds,
  searchEnds,
  see,
  tap,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const launchIntoList = async () => {
  await launchAt(CITY_HALL);
  await openList();
};
const puller = () => screen.UNSAFE_getByType(RefreshControl).props;

test('a pull spins until the new rows come', async () => {
  await launchIntoList();
  rig.standIn.dataset.seoul.push(station('NEW', 200, 5));
  const release = rig.standIn.hold('seoul-bike');
  passTime(61 * 1000);
  await happen(puller().onRefresh);
  expect(puller().refreshing).toBe(true);
  expect(rowIds()).not.toContain('seoulbike:NEW');

  release();
  await see('row-seoulbike:NEW');
  await eventually(() => expect(puller().refreshing).toBe(false));
});

test('says which kind is missing from it, after the toast has gone', async () => {
  rig.standIn.tell('portal-car', { form: 'http-500' });
  await launchIntoList();
  await searchEnds();
  await happen(screen.UNSAFE_getByType(Snackbar).props.onDismiss);
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(screen.getByText('Car-share data unavailable')).toBeOnTheScreen();
});

test.each([
  [200, []],
  [201, ['Showing the first 200 of 201.']],
])('with %d points, ends at row 200 and has the notices %j', async (length, notices) => {
  const seoul = Array.from({ length }, (_, index) => station(`S${index}`, index * 4, 3));
  rig.standIn.dataset = { ...emptyDataset(), seoul };
  await launchIntoList();
  expect(screen.getByText(`${length} found within 1 km`)).toBeOnTheScreen();
  const shown = screen.queryAllByText(/^Showing the first/);
  expect(shown.map(({ props }) => props.children)).toEqual(notices);

  const nativeEvent = {
    contentOffset: { x: 0, y: 200 * 72 - 400 },
    contentSize: { width: 400, height: length * 72 },
    layoutMeasurement: { width: 400, height: 800 },
  };
  await happen(() => fireEvent.scroll(screen.getByTestId('list'), { nativeEvent }));
  await see('row-seoulbike:S199');
  expect(rowIds()).not.toContain('seoulbike:S200');
});

test("a list row opens the operator's app", async () => {
  phone.installed = ['socar-v2://'];
  await launchAt(CITY_HALL);
  await tap('list-button');
  await see('row-socar:SEOUL');
  await tap('row-socar:SEOUL');
  expect(phone.opened).toEqual(['socar-v2://']);
});
