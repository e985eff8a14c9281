import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { buildAlert, buildAlertPage } from '@/features/alerts/testing/builders';
import { stubRegion } from '@/features/region/testing/stubRegion';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { reportKeys } from '../hooks/reportKeys';
import { buildReport } from '../testing/buildReport';
import type { ReportDetail } from '../types';
import { ReportDetailScreen } from './ReportDetailScreen';

const REPORT_PATH = '/reports/{report_id}';

function renderDetail() {
  renderScreen(<ReportDetailScreen />, { params: { reportId: 'report-1' } });
}

async function openReport(overrides: Partial<ReportDetail> = {}) {
  stubApi('get', REPORT_PATH, buildReport(overrides));
  renderDetail();
  await screen.findByText('Status history');
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => stubRegion());

describe('the author', () => {
  beforeEach(() => void signInAs('citizen'));

  test('sees past steps with their notes, and the steps to come', async () => {
    const entry = { author_name: null, created_at: '2027-06-26T03:00:00Z' };

    await openReport({
      status: 'in_review',
      timeline: [
        { ...entry, status: 'submitted', note: null },
        { ...entry, status: 'in_review', note: 'Tim survei berangkat.' },
      ],
    });

    expect(screen.getByText('Report #0987')).toBeOnTheScreen();
    expect(screen.getByText('Tim survei berangkat.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not yet: Resolved')).toBeOnTheScreen();
  });

  test('clears the unread mark by opening the report', async () => {
    const requests = stubApi('post', '/reports/{report_id}/read');

    await openReport({ unread: true });

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test('deletes a submitted report after confirming', async () => {
    const requests = stubApi('delete', REPORT_PATH);
    await openReport();

    pressButton('Delete report');
    pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(requests).toHaveLength(1);
  });

  test('is told when staff triaged the report first', async () => {
    stubApiFailure('delete', REPORT_PATH, { status: 409, code: 'report_already_triaged' });
    await openReport();

    pressButton('Delete report');
    pressButton('Delete');

    expect(await screen.findByText(/^The department has started/)).toBeOnTheScreen();
  });

  test('has no actions on a triaged report', async () => {
    await openReport({ status: 'in_progress' });

    expect(screen.queryByRole('button', { name: /Delete report|Change status/ })).toBeNull();
  });

  test('reads a report offline from the cached list', async () => {
    const items = [buildReport({ status: 'resolved', staff_note: 'Ditambal.' })];
    queryClient.setQueryData(reportKeys.own, { pages: [{ items }], pageParams: [null] });
    onlineManager.setOnline(false);

    renderDetail();

    expect(await screen.findByText('Ditambal.')).toBeOnTheScreen();
    expect(screen.getByText('Earlier steps load when you are back online.')).toBeOnTheScreen();
  });

  test('is told when the report no longer exists', async () => {
    stubApiFailure('get', REPORT_PATH, { status: 404 });

    renderDetail();

    expect(await screen.findByText('Report not found')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  beforeEach(() => void signInAs('supervisor', { id: 'supervisor-1' }));

  function chooseStatus(name: string, note: string) {
    pressButton('Change status');
    fireEvent.press(screen.getByRole('radio', { name }));
    fireEvent.changeText(screen.getByLabelText('Note to the reporter'), note);
  }

  test('change the status with a note', async () => {
    const requests = stubApi('patch', REPORT_PATH, buildReport({ status: 'resolved' }));
    await openReport();

    chooseStatus('Resolved', 'Sudah ditambal.');
    pressButton('Save');

    await screen.findByText('Status saved');
    expect(requests[0]?.body).toEqual({ status: 'resolved', staff_note: 'Sudah ditambal.' });
  });

  test('cannot reject without a note', async () => {
    await openReport();

    chooseStatus('Rejected', ' ');
    pressButton('Save');

    expect(await screen.findByText(/^Tell the reporter why/)).toBeOnTheScreen();
  });

  test('keep their note after a failed save and a closed sheet', async () => {
    stubApiFailure('patch', REPORT_PATH, 'network');
    await openReport();
    chooseStatus('Resolved', 'Sudah ditambal.');
    pressButton('Save');
    await screen.findByText(/^The server cannot be reached/);

    pressButton('Close');
    pressButton('Change status');

    expect(screen.getByDisplayValue('Sudah ditambal.')).toBeOnTheScreen();
  });

  test('unlink a linked report after confirming', async () => {
    const requests = stubApi('delete', '/reports/{report_id}/link');
    const linkedReport = buildReport({ id: 'report-2', ticket_number: 1042 });
    await openReport({ affected_count: 2, linked_reports: [linkedReport] });

    pressButton('Unlink #1042');
    fireEvent.press(screen.getByLabelText('Unlink'));

    await screen.findByText('Report #1042 unlinked');
    expect(requests[0]?.url).toBe('/reports/report-2/link');
  });

  test("open directions in the phone's map app", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openReport();

    pressButton('Directions');

    expect(openUrl).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? 'https://maps.apple.com/?daddr=-7.0502,110.4263'
        : 'geo:-7.0502,110.4263?q=-7.0502,110.4263',
    );
  });

  test('see that the author deleted their account', async () => {
    await openReport({ author_id: null, author_name: null });

    expect(screen.getByText(/^Deleted account/)).toBeOnTheScreen();
  });
});

test('opening a report marks only its own alert as read', async () => {
  signInAs('admin');
  const alerts = [
    buildAlert({ id: 'alert-1', kind: 'new_report', target_id: 'report-2' }),
    buildAlert({ id: 'alert-2', kind: 'new_report', target_id: 'report-1' }),
  ];
  stubApi('get', '/alerts', buildAlertPage(alerts));
  const requests = stubApi('patch', '/alerts/{alert_id}');

  await openReport();

  await waitFor(() => expect(requests.map(({ url }) => url)).toEqual(['/alerts/alert-2']));
});
