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
  // Korean names the operator on the button, where the English label is fixed.
  const named = { open_app: ['%{name}'], open_via_store: ['%{name}'] };
  expect(placeholders(ko)).toStrictEqual({ ...placeholders(en), ...named });
});
