// A phone that shares only an approximate position gives a new one about four times an hour.
import { MINUTE } from '../support/clocks';
import { phone, standAt } from '../support/phone';
import { CITY_HALL, SEJONG } from '../support/places';
import {
  expectRingAt,
  isShown,
  launch,
  leaveAndReturn,
  wait,
  withServices,
} from '../support/wholeApp';

withServices();

const ACCURACY_M = 2000;

const launchWithFixAged = async (minutes, place = CITY_HALL) => {
  phone.coarse = true;
  standAt(place, ACCURACY_M);
  phone.position.timestamp -= minutes * MINUTE;
  await launch();
};

test('the rider stays on the map between two fixes', async () => {
  await launchWithFixAged(0);
  await wait(14 * MINUTE);
  expect(isShown('rider')).toBe(true);
});

test('the rider is found at launch by a fix that is ten minutes old', async () => {
  await launchWithFixAged(10, SEJONG);
  expect(isShown('rider')).toBe(true);
  expectRingAt(SEJONG);
});

test("the rider is still there after five minutes in an operator's app", async () => {
  await launchWithFixAged(0);
  await leaveAndReturn(() => wait(5 * MINUTE));
  expect(isShown('rider')).toBe(true);
});

test('a fix is dropped twenty minutes after it was taken, however late it was heard', async () => {
  phone.watchFindsFix = false;
  await launchWithFixAged(12);
  await wait(7 * MINUTE);
  expect(isShown('rider')).toBe(true);
  await wait(2 * MINUTE);
  expect(isShown('rider')).toBe(false);
});

test('a poor fix under a precise permission lasts only a minute, as underground', async () => {
  standAt(CITY_HALL, ACCURACY_M);
  await launch();
  phone.watchFindsFix = false;
  await wait(2 * MINUTE);
  expect(isShown('rider')).toBe(false);
});

test('a fix that outlasts a short absence still runs out when no watch answers', async () => {
  standAt(CITY_HALL);
  await launch();
  phone.watchFindsFix = false;
  await wait(0.7 * MINUTE);
  await leaveAndReturn(() => wait(0.7 * MINUTE));
  await wait(2 * MINUTE);
  expect(isShown('rider')).toBe(false);
});
