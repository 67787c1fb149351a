import { en } from './en';
import { ja } from './ja';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, message]) => [key, new Set(message.match(/(?<=\{\{)\w+/g))]),
  );
}

it('has the same messages and placeholders in both languages', () => {
  expect(listPlaceholdersByKey(ja)).toEqual(listPlaceholdersByKey(en));
});
