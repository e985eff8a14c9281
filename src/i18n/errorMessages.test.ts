import { ApiError } from '@/api/ApiError';

import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

test.each([
  [{ status: 401, code: 'invalid_credentials' }, 'The email or password is wrong.'],
  [
    { status: 429, code: 'rate_limited', retryAfterSeconds: 61 },
    'Too many attempts. Try again in 2 min.',
  ],
  [{ status: 403, code: 'code_of_a_newer_server' }, 'Your account is not allowed to do this.'],
  [{ status: 502 }, 'The server has a problem. Try again in a moment.'],
])('translates the response %j', (details, expectedMessage) => {
  expect(getErrorMessage(new ApiError('raw text', { kind: 'response', ...details }))).toBe(
    expectedMessage,
  );
});

test('hides the text of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

test('an unknown field code gets the generic sentence', () => {
  expect(getFieldErrorMessage({ code: 'code_of_a_newer_server' })).toBe('This value is not valid.');
});
