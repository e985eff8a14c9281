import { calculateToday } from './calculateToday';

const HOUR_MS = 3_600_000;

test.each([
  [
    'just after local midnight, while UTC is a day behind',
    '2027-07-01T00:30:00+07:00',
    0,
    '2027-07-01',
  ],
  ['one second before local midnight', '2027-07-01T22:59:59+09:00', HOUR_MS, '2027-07-01'],
  ['at local midnight', '2027-12-31T23:00:00+08:00', HOUR_MS, '2028-01-01'],
  ['after three days offline', '2027-07-01T09:00:00+07:00', 72 * HOUR_MS, '2027-07-04'],
  ['when the device clock is set back', '2027-07-01T09:00:00+07:00', -72 * HOUR_MS, '2027-07-01'],
])('the date is right %s', (_name, serverNow, elapsedMs, expected) => {
  expect(calculateToday(serverNow, elapsedMs)).toBe(expected);
});
