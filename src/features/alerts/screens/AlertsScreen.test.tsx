import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { buildAlert, buildAlertPage } from '../testing/builders';
import { AlertsScreen } from './AlertsScreen';

function renderAlerts(alerts) {
  signInAs('admin');
  stubApi('get', '/alerts', buildAlertPage(alerts));
  renderScreen(<AlertsScreen />);
}

test('shows an empty state', async () => {
  renderAlerts([]);

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

test.each([
  ['project_late', { name: 'ProjectDetail', params: { projectId: 'target-1', tab: 'progress' } }],
  ['new_report', { name: 'ReportDetail', params: { reportId: 'target-1' } }],
])('a %s alert opens its target', async (kind, expectedRoute) => {
  renderAlerts([buildAlert({ kind, read: true })]);

  await pressButton(/Jembatan Kali Garang/);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('opening an unread alert marks it read', async () => {
  const requests = stubApi('patch', '/alerts/{alert_id}', buildAlert({ read: true }));
  renderAlerts([buildAlert()]);

  await pressButton(/^Unread, Project is late/);

  await waitFor(() =>
    expect(requests).toMatchObject([{ url: '/alerts/alert-1', body: { read: true } }]),
  );
});

test('marking all read shows at once, also offline', async () => {
  renderAlerts([buildAlert(), buildAlert({ id: 'alert-2' })]);
  await screen.findAllByLabelText(/^Unread/);
  act(() => onlineManager.setOnline(false));

  await pressButton('Mark all read');

  await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/).length).toBe(0));
});

test('a failure to mark an alert read is shown', async () => {
  stubApiFailure('patch', '/alerts/{alert_id}', { status: 500 });
  renderAlerts([buildAlert()]);

  await pressButton('Mark as read');

  expect(await screen.findByText(/server has a problem/)).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  signInAs('admin');
  stubApi('get', '/alerts', ({ params }) =>
    params.cursor === 'page-2'
      ? buildAlertPage([buildAlert({ id: 'alert-2', subject: 'Saluran Kaligawe' })])
      : { ...buildAlertPage([buildAlert()]), next_cursor: 'page-2' },
  );

  renderScreen(<AlertsScreen />);

  expect(await screen.findByText('Saluran Kaligawe')).toBeOnTheScreen();
});
