import fc from 'fast-check';

import { usePreferences } from '@/session/preferences';

import {
  formatDeviation,
  formatNumber,
  formatPercent,
  formatRupiah,
  parsePercent,
  parseRupiah,
} from './numbers';

const propertyOptions = { seed: 1, numRuns: 200 };

describe.each(['en', 'id'])('in %s', (language) => {
  beforeEach(() => usePreferences.setState({ language }));

  test('rupiah is grouped with dots', () => {
    expect(formatRupiah(1250000000)).toBe('Rp 1.250.000.000');
  });

  test('any formatted percentage parses back', () => {
    const percentages = fc.integer({ min: 0, max: 10_000 }).map((value) => value / 100);
    fc.assert(
      fc.property(percentages, (value) => parsePercent(formatNumber(value)) === value),
      propertyOptions,
    );
  });
});

test('any formatted amount parses back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e15 }),
      (amount) => parseRupiah(formatRupiah(amount)) === amount,
    ),
    propertyOptions,
  );
});

test.each([
  ['', null],
  ['Rp 1.250.000,00', 1250000],
  ['1,250,000', 1250000],
  ['1.25', 125],
])('parseRupiah("%s") is %s', (text, expectedAmount) => {
  expect(parseRupiah(text)).toBe(expectedAmount);
});

test.each([
  ['45,5', 45.5],
  ['45.5', 45.5],
  ['45,', 45],
  [' ', null],
  ['45,555', NaN],
  ['1e2', NaN],
  [',', NaN],
])('parsePercent("%s") is %s', (text, expectedValue) => {
  expect(parsePercent(text)).toBe(expectedValue);
});

test('an Indonesian percentage has a decimal comma', () => {
  usePreferences.setState({ language: 'id' });

  expect(formatPercent(49.73)).toBe('49,73%');
});

test.each([
  [-19.73, '−19.73 pts'],
  [8, '+8 pts'],
  [-0.001, '0 pts'],
])('a deviation of %s reads %s', (value, expectedText) => {
  expect(formatDeviation(value)).toBe(expectedText);
});
