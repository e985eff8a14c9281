import fc from 'fast-check';

import { calculateBackoffMs } from './failures';

test('the backoff stays between 1 second and 5 minutes for any number of failures', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000 }), (failedAttemptCount) => {
      const backoffMs = calculateBackoffMs(failedAttemptCount);
      return backoffMs >= 1_000 && backoffMs <= 300_000;
    }),
    { seed: 5 },
  );
});

test('the backoff after the fifth failure is 16 to 32 seconds', () => {
  const backoffMs = calculateBackoffMs(5);

  expect(backoffMs).toBeGreaterThanOrEqual(16_000);
  expect(backoffMs).toBeLessThanOrEqual(32_000);
});
