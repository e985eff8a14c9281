import fc from 'fast-check';

import { type PinStatus, pinStyles } from '../pinStyles';
import { calculateStatusSegments } from './clusters';

function buildPins(statuses: PinStatus[]) {
  return statuses.map((status, index) => ({
    id: String(index),
    label: '',
    lat: 0,
    lng: 0,
    status,
  }));
}

test('segments are proportional, with late first', () => {
  expect(
    calculateStatusSegments(buildPins(['completed', 'late', 'completed', 'completed'])),
  ).toEqual([
    { status: 'late', count: 1, start: 0, length: 0.25 },
    { status: 'completed', count: 3, start: 0.25, length: 0.75 },
  ]);
});

test('one late project among 999 others takes over 5% of the ring', () => {
  const [segment] = calculateStatusSegments(buildPins(['late', ...Array(999).fill('on_track')]));

  expect(segment.length).toBeGreaterThan(0.05);
});

test('segments count every pin and fill the ring', () => {
  const statuses = fc.array(fc.constantFrom(...(Object.keys(pinStyles) as PinStatus[])), {
    minLength: 2,
    maxLength: 300,
    size: 'max',
  });
  fc.assert(
    fc.property(statuses, (values) => {
      const segments = calculateStatusSegments(buildPins(values));

      expect(segments.reduce((sum, { count }) => sum + count, 0)).toBe(values.length);
      expect(segments.reduce((sum, { length }) => sum + length, 0)).toBeCloseTo(1);
    }),
    { seed: 1 },
  );
});
