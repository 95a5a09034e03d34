const fs = require('node:fs');
const path = require('node:path');
const appConfig = require('../../app.config');
const { regions } = require('../../config/regions.json');
const { ROOT } = require('../../scripts/lib/expoCli');

const page = fs.readFileSync(path.join(ROOT, 'docs', 'store-listing.md'), 'utf8');

const textsIn = (language) => {
  const section = page.split(/^## /m).find((text) => text.startsWith(language));
  const blocks = section.matchAll(/^### (.+)\n\n```text\n([^`]+)\n```/gm);
  return Object.fromEntries(Array.from(blocks, ([, name, text]) => [name, text]));
};

const characters = (text) => [...text].length;
const bytes = (text) => Buffer.byteLength(text);

describe.each([
  ['Korean', 'ko', 'name'],
  ['English', 'en', 'nameEn'],
])('the %s listing', (language, code, regionName) => {
  const texts = textsIn(language);

  test.each([
    ['Name', 'both stores', 30, characters],
    ['Subtitle', 'the App Store', 30, characters],
    ['Short description', 'Google Play', 80, characters],
    ['Keywords', 'the App Store', 100, bytes],
    ['Description', 'both stores', 4000, characters],
  ])('%s fits %s, at %d', (name, _, limit, lengthOf) => {
    expect(lengthOf(texts[name])).toBeLessThanOrEqual(limit);
  });

  test('has the name that shows under the icon', () => {
    jest.replaceProperty(process, 'env', { EXPO_NO_DOTENV: '1' });
    expect(texts.Name).toBe(appConfig().locales[code].ios.CFBundleDisplayName);
  });

  test('claims exactly the regions that the app covers', () => {
    const claimed = Array.from(texts.Description.matchAll(/^• .+?: (.+)$/gm), ([, names]) =>
      names.split(', '),
    );
    const covered = (kind) =>
      regions
        .filter((region) => region.enabled && region.kind === kind)
        .map((region) => region[regionName]);
    expect(claimed.slice(0, 2)).toEqual([covered('bike'), covered('scooter')]);
  });
});
