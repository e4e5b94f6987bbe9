import { resources } from '@/i18n/resources';

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const english = flattenMessages(resources.en).filter(([key]) => !key.endsWith('_one'));
const chinese = flattenMessages(resources.zh);

test('no translation key is missing in either language', () => {
  expect(chinese.map(([key]) => key).sort()).toEqual(english.map(([key]) => key).sort());
});

test('no translation is empty', () => {
  expect([...english, ...chinese].filter(([, text]) => text === '')).toEqual([]);
});

test('both languages interpolate the same values', () => {
  const getPlaceholders = (messages: [string, string][]) =>
    Object.fromEntries(messages.map(([key, text]) => [key, new Set(text.match(/\{\{\w+/g))]));

  expect(getPlaceholders(chinese)).toEqual(getPlaceholders(english));
});
