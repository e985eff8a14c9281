import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi } from '@/testing/stubApi';

import { buildStaffMember } from '../testing/builders';
import { StaffListScreen } from './StaffListScreen';

beforeEach(async () => {
  signInAs('admin');
  const inactiveMember = buildStaffMember({
    id: 'staff-2',
    display_name: 'Ani Lestari',
    email: 'ani@example.go.id',
    active: false,
  });
  stubApi('get', '/staff', { items: [inactiveMember, buildStaffMember()], next_cursor: null });
  renderScreen(<StaffListScreen />);
  await screen.findByText('Budi Santoso');
});

test('lists deactivated accounts last', () => {
  const [, lastEmail] = screen.getAllByText(/@example/);

  expect(lastEmail).toHaveTextContent('ani@example.go.id');
});

test('searches by email, ignoring case', () => {
  enterText('Search name or email', 'ANI@');

  expect(screen.getByText('Ani Lestari')).toBeOnTheScreen();
  expect(screen.queryByText('Budi Santoso')).toBeNull();
});

test('says when nothing matches', () => {
  enterText('Search name or email', 'zzz');

  expect(screen.getByText('No one matches')).toBeOnTheScreen();
});

test('a row opens its account', async () => {
  await pressButton(/Budi Santoso/);

  expect(getCurrentRoute()).toEqual({ name: 'StaffEditor', params: { staffId: 'staff-1' } });
});
