import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswords(newPassword, confirmation = newPassword) {
  renderScreen(<ChangePasswordScreen />);
  enterText('Current password', 'old password');
  enterText('New password', newPassword);
  enterText('Repeat the new password', confirmation);
  await pressButton('Save password');
}

test('saves the password and leaves with no discard prompt', async () => {
  const requests = stubApi('put', '/account/password', signInAs('supervisor'));

  await submitPasswords('a new password');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(requests[0].body).toEqual({
    current_password: 'old password',
    new_password: 'a new password',
  });
});

test.each([
  ['too short', 'too short', 'Use at least 10 characters.'],
  ['a new password', 'a new pasword', 'The two passwords differ.'],
])('refuses "%s" repeated as "%s"', async (newPassword, confirmation, expectedMessage) => {
  signInAs('supervisor');

  await submitPasswords(newPassword, confirmation);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows a wrong current password on its field', async () => {
  signInAs('supervisor');
  stubApiFailure('put', '/account/password', {
    status: 422,
    errors: [{ field: 'current_password', code: 'wrong_password' }],
  });

  await submitPasswords('a new password');

  expect(await screen.findByHintText('This password is wrong.')).toHaveDisplayValue('old password');
});
