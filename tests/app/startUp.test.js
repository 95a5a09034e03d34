import { screen } from '@testing-library/react-native';
import { StrictMode } from 'react';
import { log } from '../../src/utils/log';
import { MINUTE } from '../support/clocks';
import { phone, standAt, walkTo } from '../support/phone';
import { CITY_HALL, station } from '../support/places';
import {
  eventually,
  launch,
  launchAt,
  markerIds,
  markersBecome,
  open,
  quit,
  see,
  seeText,
  tap,
  tapText,
  wait,
  withServices,
} from '../support/wholeApp';

const IN_SEOUL = ['seoulbike:EMPTY', 'seoulbike:NEAR', 'socar:SEOUL'];

const rig = withServices();

const expectNothingLeft = () =>
  expect({
    listeners: Object.keys(phone.listeners).filter((event) => phone.listeners[event].size > 0),
    timers: jest.getTimerCount(),
    requests: rig.pending.map(({ source }) => source),
  }).toEqual({ listeners: [], timers: 0, requests: [] });

test('a second start works as the first did, and neither leaves anything running', async () => {
  await launchAt(CITY_HALL);
  await quit();
  expectNothingLeft();

  await wait(2 * MINUTE);
  rig.standIn.dataset.seoul.push(station('NEW', -200, 5));
  await launch();
  expect(markerIds()).toEqual([...IN_SEOUL, 'seoulbike:NEW'].sort());
  await quit();
  expectNothingLeft();
});

test('under StrictMode it starts, prompts once, watches once and leaves nothing running', async () => {
  walkTo(CITY_HALL);
  await launch({ wrapper: StrictMode });
  await see('rider');
  expect(markerIds()).toEqual(IN_SEOUL);
  expect([phone.prompts, phone.listeners.position.size]).toEqual([1, 1]);
  await quit();
  expectNothingLeft();
});

test('closing in the middle of a search calls off its requests', async () => {
  rig.holdReplies();
  standAt(CITY_HALL);
  await open();
  await eventually(() => expect(rig.pending).not.toEqual([]));
  await quit();
  expectNothingLeft();
});

test('a release build without keys names them, and shows no sample data', async () => {
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    await launchAt(CITY_HALL);
    expect(screen.getByText(/missing settings: SEOUL_API_KEY, DATA_GO_KR_KEY/)).toBeOnTheScreen();
    expect(screen.queryByText('Sample data')).toBeNull();
    expect([markerIds(), rig.standIn.calls]).toEqual([[], []]);
  } finally {
    development.restore();
  }
});

test('after a render error, starting again keeps the preferences and nothing else', async () => {
  await launchAt(CITY_HALL);
  await tap('chip-car');
  expect(phone.stored.size).toBe(4);
  const reactReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.mapFault = new Error('The map broke.');
  await tap('marker-seoulbike:NEAR');
  await seeText('Something went wrong.');
  reactReport.mockRestore();
  expect(log.error).toHaveBeenCalledWith(expect.stringContaining('The map broke.'));

  phone.mapFault = null;
  const release = rig.standIn.hold('all');
  await tapText('Start again');
  expect([...phone.stored.keys()]).toEqual(['prefs']);
  release();
  await markersBecome(['seoulbike:EMPTY', 'seoulbike:NEAR']);
});
