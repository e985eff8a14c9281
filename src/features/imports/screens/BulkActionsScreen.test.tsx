import { fireEvent, screen } from '@testing-library/react-native';

import { buildProjectSummary } from '@/features/project-list/testing/buildProjectSummary';
import { renderScreen } from '@/testing/render';
import { buildProfile, signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { BulkActionsScreen } from './BulkActionsScreen';

const SUPERVISOR = { ...buildProfile({ role: 'supervisor', display_name: 'Budi' }), active: true };
const PROJECTS = [
  buildProjectSummary({ id: 'p1', name: 'Jalan Mawar', district: 'Mijen', published: false }),
  buildProjectSummary({ id: 'p2', name: 'Talud Cemara', district: 'Tugu', published: false }),
  buildProjectSummary({ id: 'p3', name: 'Gedung Arsip', district: 'Tugu', published: true }),
];

async function renderBulkActions(items = PROJECTS) {
  signInAs('admin');
  stubApi('get', '/staff', { items: [SUPERVISOR], next_cursor: null });
  stubApi('get', '/projects', { items, next_cursor: null, today: '2027-07-01' });
  renderScreen(<BulkActionsScreen />);
  await screen.findByRole('button', { name: `No supervisor ${items.length}` });
}

function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function check(name: RegExp) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

test('only checked projects that the search shows are published', async () => {
  const requests = stubApi('post', '/imports/publish', { project_count: 1 });
  await renderBulkActions();
  check(/Select all/);
  fireEvent.changeText(screen.getByLabelText('Name, contractor or district'), 'tugu');

  press('Publish (1)');
  press('Publish');

  expect(await screen.findByText('1 project published')).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ project_ids: ['p2'] });
});

test('a published project with no supervisor can be assigned', async () => {
  const requests = stubApi('post', '/imports/assign', { project_count: 1 });
  await renderBulkActions();
  press('No supervisor 3');
  check(/Gedung Arsip/);

  press('Assign (1)');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Budi' }));
  press('Assign to 1 project');

  expect(await screen.findByText('Assigned: Budi')).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ project_ids: ['p3'], supervisor_ids: [SUPERVISOR.id] });
});

test('a failed publication is shown in its dialog', async () => {
  stubApiFailure('post', '/imports/publish', 'network');
  await renderBulkActions();
  check(/Jalan Mawar/);

  press('Publish (1)');
  press('Publish');

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
});

test('with nothing unpublished, the list says so', async () => {
  await renderBulkActions(PROJECTS.slice(2));

  expect(screen.getByText('Every project is published')).toBeOnTheScreen();
});
