import { phone } from '../support/phone';
import { SEJONG } from '../support/places';
import {
  eventually,
  launch,
  launchAt,
  markerIds,
  markersBecome,
  quit,
  wait,
  withServices,
} from '../support/wholeApp';

const IN_SEJONG = ['alpaca:A1', 'eoulling:SJ', 'gcoo:G1', 'socar:SEJONG'];

const rig = withServices();

const disableScooters = () => {
  rig.standIn.config.version += 1;
  rig.standIn.config.regions.find(({ kind }) => kind === 'scooter').enabled = false;
};

test('takes effect when it comes late, and a disabled region goes', async () => {
  disableScooters();
  const release = rig.standIn.hold('config');
  await launchAt(SEJONG);
  expect(markerIds()).toEqual(IN_SEJONG);
  release();
  await markersBecome(['eoulling:SJ', 'socar:SEJONG']);
});

test('comes from the cache when the hosted one is invalid', async () => {
  disableScooters();
  await launchAt(SEJONG);
  await eventually(() => expect([...phone.stored.keys()].join()).toContain('config/'));
  await quit();
  rig.standIn.tell('config', { form: 'login-page' });
  await launch();
  expect(markerIds()).toEqual(['eoulling:SJ', 'socar:SEJONG']);
});

test('with a mistyped high version is undone by the next valid one', async () => {
  const good = structuredClone(rig.standIn.config);
  disableScooters();
  rig.standIn.config.version = 9000;
  await launchAt(SEJONG);
  await markersBecome(['eoulling:SJ', 'socar:SEJONG']);
  await quit();

  rig.standIn.config = good;
  await launch();
  await markersBecome(IN_SEJONG);
  await quit();
  rig.standIn.hold('config');
  await launch();
  expect(markerIds()).toEqual(IN_SEJONG);
});

test('loses to the built-in one if its version is lower', async () => {
  disableScooters();
  rig.standIn.config.version = 0;
  await launchAt(SEJONG);
  await wait();
  expect(markerIds()).toEqual(IN_SEJONG);
});
