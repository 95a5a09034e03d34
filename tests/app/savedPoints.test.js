import { createSavedPoints } from '../../src/device/savedPoints';
import { log } from '../../src/utils/log';
import { SECOND } from '../support/clocks';
import { bytesStored } from '../support/nativeDoubles';
import { phone } from '../support/phone';
import { wait } from '../support/wholeApp';

const FEED = { sourceKey: 'seoul-bike', area: { id: 'seoul' } };

const save = async (savedPoints, name, megabytes) => {
  savedPoints.save(name, FEED, { points: ['x'.repeat(megabytes * 1e6)], savedAt: Date.now() });
  await wait(SECOND);
};

const namesStored = () => [...phone.stored.keys()].map((key) => key.split('/').at(-1));

test('the oldest entries are dropped to stay within what Android holds', async () => {
  const savedPoints = createSavedPoints();
  phone.storageRoom = 6e6;
  for (const name of ['a', 'b', 'c', 'a', 'd', 'e']) await save(savedPoints, name, 1.1);
  expect(namesStored()).toEqual(['a', 'd', 'e']);
  expect(bytesStored(phone.stored)).toBeLessThan(3.5e6);
  expect(log.warn).not.toHaveBeenCalled();
});

test.each([
  ['too large to read back', 2.1, Infinity],
  ['refused by full storage', 1, 1e6],
])('an entry %s leaves the earlier one in place', async (_, megabytes, room) => {
  const savedPoints = createSavedPoints();
  await save(savedPoints, 'a', 0.1);
  const before = new Map(phone.stored);
  phone.storageRoom = room;
  await save(savedPoints, 'a', megabytes);
  expect([...phone.stored.keys()]).toEqual([...before.keys()]);
  expect(log.warn).toHaveBeenCalledTimes(1);
});
