import fc from 'fast-check';

import { findScheduleViolation, fitPoints, resolvePoints, toScheduleDraft } from './schedule';

const PROPERTY_OPTIONS = { seed: 20270701, numRuns: 100 };
const YEAR_2027 = { start_date: '2027-01-01', end_date: '2027-12-31' };

function getDateAfter(dayCount: number) {
  return new Date(Date.UTC(2027, 0, 1 + dayCount)).toISOString().slice(0, 10);
}

function buildPoints(...pairs: [string, number][]) {
  return pairs.map(([date, plannedPct]) => ({ date, planned_pct: plannedPct }));
}

const rangeArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 800 }),
    fc.oneof(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 1, max: 1500 })),
  )
  .map(([offset, dayCount]) => ({
    start_date: getDateAfter(offset),
    end_date: getDateAfter(offset + dayCount),
  }));

test('an S-curve is slow at both ends and passes 50% in the middle', () => {
  const points = resolvePoints({ kind: 's_curve', points: [] }, YEAR_2027);

  expect(points.map((point) => point.planned_pct)).toEqual([
    0, 2, 7.4, 15.6, 25.9, 37.6, 50, 62.4, 74.1, 84.4, 92.6, 98, 100,
  ]);
});

test('a preset has no points until the end date follows the start date', () => {
  const range = { start_date: '2027-01-01', end_date: '2027-01-01' };

  expect(resolvePoints({ kind: 'linear', points: [] }, range)).toEqual([]);
});

test('a preset is a valid schedule with rising dates for any range', () => {
  fc.assert(
    fc.property(fc.constantFrom('linear', 's_curve'), rangeArbitrary, (kind, range) => {
      const points = resolvePoints({ kind, points: [] }, range);
      const dates = points.map((point) => point.date);

      expect(findScheduleViolation(points, range)).toBeUndefined();
      expect(dates).toEqual([...new Set(dates)].sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['linear', 's_curve'] as const)('a saved %s preset is recognised', (kind) => {
  const points = resolvePoints({ kind, points: [] }, YEAR_2027);

  expect(toScheduleDraft(points, YEAR_2027).kind).toBe(kind);
});

test('other saved points are a custom schedule', () => {
  const points = buildPoints(['2027-06-30', 20], ['2027-12-31', 100]);

  expect(toScheduleDraft(points, YEAR_2027)).toEqual({ kind: 'custom', points });
});

test('fitting to a later end date stretches the curve', () => {
  const points = buildPoints(['2027-01-06', 40], ['2027-01-11', 100]);

  expect(fitPoints(points, { start_date: '2027-01-01', end_date: '2027-01-21' })).toEqual(
    buildPoints(['2027-01-11', 40], ['2027-01-21', 100]),
  );
});

test('a valid curve stays valid when it is fitted to any other range', () => {
  fc.assert(
    fc.property(rangeArbitrary, rangeArbitrary, (oldRange, newRange) => {
      const points = fitPoints(resolvePoints({ kind: 's_curve', points: [] }, oldRange), newRange);
      const dates = points.map((point) => point.date);

      expect(findScheduleViolation(points, newRange)).toBeUndefined();
      expect(dates).toEqual([...new Set(dates)].sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['schedule_outside_dates', 0, buildPoints(['2026-12-31', 0], ['2027-12-31', 100])],
  [
    'schedule_pct_falls',
    1,
    buildPoints(['2027-03-01', 30], ['2027-04-01', 29], ['2027-12-31', 100]),
  ],
  ['schedule_incomplete', 0, buildPoints(['2027-12-31', 99.99])],
  ['schedule_incomplete', 0, buildPoints(['2027-12-30', 100])],
  ['schedule_incomplete', -1, []],
])('finds %s at index %d', (code, index, points) => {
  expect(findScheduleViolation(points, YEAR_2027)).toEqual({ code, index });
});

test('a flat stretch is allowed', () => {
  const points = buildPoints(['2027-03-01', 30], ['2027-04-01', 30], ['2027-12-31', 100]);

  expect(findScheduleViolation(points, YEAR_2027)).toBeUndefined();
});
