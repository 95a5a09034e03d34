import en from '../../src/i18n/en';
import ko from '../../src/i18n/ko';

const placeholders = (table) =>
  Object.fromEntries(
    Object.entries(table).map(([key, text]) => [
      key,
      (text.other ?? text).match(/%\{\w+\}/g)?.sort(),
    ]),
  );

test('English and Korean have the same keys and placeholders', () => {
  expect(placeholders(ko)).toStrictEqual(placeholders(en));
});
