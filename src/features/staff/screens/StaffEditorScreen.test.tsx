import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { buildStaffMember } from '../testing/builders';
import { StaffEditorScreen } from './StaffEditorScreen';

const credentials = { staff: buildStaffMember(), temporary_password: 'kq7m-x2pd-9wtc' };

function renderEditor(staffId, member = buildStaffMember()) {
  signInAs('admin', { id: 'admin-1' });
  stubApi('get', '/staff', { items: [member], next_cursor: null });
  renderScreen(<StaffEditorScreen />, { params: { staffId } });
}

async function submitNewAdmin() {
  renderEditor(undefined);
  enterText('Full name', 'Budi Santoso');
  enterText('Email', 'budi@example.go.id');
  fireEvent.press(screen.getByRole('radio', { name: 'Department admin' }));
  await pressButton('Create account');
}

test('creates an account and shows its temporary password', async () => {
  const requests = stubApi('post', '/staff', credentials);

  await submitNewAdmin();

  expect(await screen.findByText('kq7m-x2pd-9wtc')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    display_name: 'Budi Santoso',
    email: 'budi@example.go.id',
    role: 'admin',
  });
});

test('shows a taken email on its field', async () => {
  stubApiFailure('post', '/staff', {
    status: 422,
    errors: [{ field: 'email', code: 'email_taken' }],
  });

  await submitNewAdmin();

  expect(await screen.findByText('Another account already uses this email.')).toBeOnTheScreen();
});

test('a confirmed reset shows the new temporary password', async () => {
  stubApi('post', '/staff/{staff_id}/password-reset', credentials);
  renderEditor('staff-1');

  await pressButton('Reset password');
  await pressButton('Reset password');

  expect(await screen.findByText('kq7m-x2pd-9wtc')).toBeOnTheScreen();
});

test('deactivates an account after confirmation', async () => {
  const requests = stubApi('patch', '/staff/{staff_id}', buildStaffMember({ active: false }));
  renderEditor('staff-1');

  await pressButton('Deactivate');
  await pressButton('Deactivate');

  expect(await screen.findByText('Account deactivated')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ url: '/staff/staff-1', body: { active: false } }]);
});

test('reactivates an account', async () => {
  const requests = stubApi('patch', '/staff/{staff_id}', buildStaffMember());
  renderEditor('staff-1', buildStaffMember({ active: false }));

  await pressButton('Reactivate');

  expect(await screen.findByText('Account reactivated')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ active: true });
});

test('admins cannot deactivate themselves', async () => {
  renderEditor('admin-1', buildStaffMember({ id: 'admin-1', role: 'admin' }));

  await screen.findByLabelText('Full name');

  expect(screen.queryByText('Deactivate')).toBeNull();
});

test('an unknown account is not found', async () => {
  renderEditor('unknown');

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
