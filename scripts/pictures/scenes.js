/**
 * What the README's picture and the stores' screenshots show, in order. Each scene starts on the map
 * at Seoul City Hall, and is reached by `play(page)`. `device` holds Playwright's options for it, and
 * a store's own language overrules the one here.
 */
const SCENES = [
  { name: 'map' },
  {
    name: 'filters',
    device: { locale: 'ko-KR', colorScheme: 'dark' },
    play: async (page) => {
      await page.getByTestId('filters').click();
      await page.getByTestId('filter-bike-2').click();
    },
  },
  {
    name: 'find',
    play: async (page) => {
      await page.getByTestId('find').click();
      // Both the sample data and Seoul have many stations at a subway exit.
      await page.getByTestId('find-input').fill('역 1번');
    },
  },
  { name: 'list', play: (page) => page.getByTestId('list-button').click() },
];

module.exports = { SCENES };
