const { PLACES, expect, isUncovered, test } = require('./rider');
const { only, station } = require('./stubs');

const EXIT = 'found-seoulbike:EXIT';

test.beforeEach(({ standIn }) => {
  standIn.dataset = only({
    seoul: [
      station('EXIT', -1.2, -6, 12, '102. 망원역 1번출구 앞'),
      station('HALL', 0.1, 0.1, 2, '3297. 서울시청 서소문청사 앞 2번출구'),
    ],
  });
});

test('with location off, one tap and any way of typing gives the count, at no call', async ({
  rider,
  page,
  standIn,
}) => {
  await rider.open();
  const calls = standIn.dataCalls().length;
  await rider.byId('find').tap();
  const input = rider.byId('find-input');
  await expect(input).toBeFocused();

  const spellings = ['망원역', '망원역1번', '망 원역', '망원ㅇ', 'ㅁㅇㅇ', '102', 'MangWon'];
  for (const text of [...spellings, '망원역'.normalize('NFD')]) {
    await page.keyboard.insertText(text);
    await expect(rider.starting('found-'), text).toHaveCount(1);
    await expect(rider.byId(EXIT), text).toContainText('12 bikes');
    await input.clear();
    await expect(rider.byId(EXIT)).toHaveCount(0);
  }
  await input.fill('망원');
  await rider.byId('find-clear').tap();
  await expect(input).toHaveValue('');
  expect(standIn.dataCalls()).toHaveLength(calls);
});

test('a syllable that the keyboard is still composing keeps its match', async ({ rider, page }) => {
  await rider.open();
  await rider.byId('find').tap();
  await page.keyboard.insertText('망');
  const devtools = await page.context().newCDPSession(page);
  for (const text of ['ㅇ', '우', '워', '원']) {
    await devtools.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    await expect(rider.byId('find-input')).toHaveValue(`망${text}`);
    await expect(rider.byId(EXIT)).toBeVisible();
  }
});

test('a picked station is one tap away after a restart', async ({ rider, page }) => {
  await rider.open();
  await rider.byId('find').tap();
  await page.keyboard.insertText('102');
  await rider.byId(EXIT).tap();
  await expect(rider.byId('point-sheet')).toContainText('No. 102');
  await expect.poll(() => isUncovered(rider.byId('marker-seoulbike:EXIT'))).toBe(true);
  await expect(rider.byId('searched-spot')).toBeVisible();

  await rider.open();
  await rider.byId('find').tap();
  await expect(rider.byId(EXIT)).toContainText('12 bikes');
});

test('Choose a city opens it without the keyboard', async ({ rider }) => {
  await rider.open();
  await rider.byId('choose-city').tap();
  await expect(rider.byId('found-daejeon')).toBeVisible();
  await expect(rider.byId('find-input')).not.toBeFocused();
});

test('a card that is too narrow for a name keeps its exit number', async ({ rider, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await rider.open(PLACES.cityHall);
  const card = await rider.byId('nearest-bike').boundingBox();
  const end = await rider.byId('nearest-bike').getByText('2번출구', { exact: true }).boundingBox();
  expect(end.x + end.width).toBeLessThanOrEqual(card.x + card.width);
});
