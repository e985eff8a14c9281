import { fireEvent, screen } from '@testing-library/react-native';

import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { buildChangeRecord, PROJECT_ID } from '../testing/builders';
import type { AuditEntry } from '../types';
import { AuditLogScreen } from './AuditLogScreen';

const publication: AuditEntry = {
  project_id: PROJECT_ID,
  project_name: 'Jembatan Kali Garang',
  project_exists: true,
  change: { ...buildChangeRecord({ author_name: 'Ratna' }), kind: 'published' },
};
const deletion: AuditEntry = {
  project_id: 'deleted-project',
  project_name: 'Talud Sungai Beringin',
  project_exists: false,
  change: { ...buildChangeRecord({ id: 'deletion' }), kind: 'deleted' },
};

function renderEntries(items: AuditEntry[], nextCursor: string | null = null) {
  stubApi('get', '/audit-log', { items, next_cursor: nextCursor });
  renderScreen(<AuditLogScreen />);
}

beforeEach(() => {
  signInAs('admin');
});

test('an entry names its author and opens its project', async () => {
  renderEntries([publication]);
  await screen.findByText(/· Ratna$/);

  fireEvent.press(screen.getByRole('link', { name: 'Jembatan Kali Garang' }));

  expect(getCurrentRoute()).toEqual({ name: 'ProjectDetail', params: { projectId: PROJECT_ID } });
});

test('a deleted project keeps its name and is no link', async () => {
  renderEntries([deletion]);

  expect(await screen.findByText('Talud Sungai Beringin')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('older entries load from the cursor', async () => {
  renderEntries([publication], 'second-page');
  const button = await screen.findByRole('button', { name: 'Load more' });
  const requests = stubApi('get', '/audit-log', { items: [deletion], next_cursor: null });

  fireEvent.press(button);

  await screen.findByText('Talud Sungai Beringin');
  expect(requests[0]?.params).toEqual({ cursor: 'second-page' });
});

test('a failure to load older entries keeps the loaded ones', async () => {
  renderEntries([publication], 'second-page');
  const button = await screen.findByRole('button', { name: 'Load more' });
  stubApiFailure('get', '/audit-log', 'network');

  fireEvent.press(button);

  await screen.findByText(/The server cannot be reached/);
  expect(screen.getByText('Jembatan Kali Garang')).toBeOnTheScreen();
});

test('an empty log says what will appear', async () => {
  renderEntries([]);

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});
