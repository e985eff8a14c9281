import { en } from './en';
import { id } from './id';

function mapKeysToPlaceholders(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [
          `${prefix}${key}: ${[...new Set(value.match(/{{\w+/g))].filter((name) => name !== '{{count').sort()}`,
        ]
      : mapKeysToPlaceholders(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(mapKeysToPlaceholders(id).sort()).toEqual(mapKeysToPlaceholders(en).sort());
});

test('each error code has one sentence', () => {
  const codes = Object.values(en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
