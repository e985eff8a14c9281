import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stubRegion } from '@/features/region/testing/stubRegion';
import { enqueueReport } from '@/offline';
import { importPhoto, REPORT_VALUES } from '@/offline/testing/fixtures';
import { resetOutbox } from '@/offline/testing/resetOutbox';
import { selectOption } from '@/testing/fields';
import { pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { buildReport, stubOwnReports } from '../testing/buildReport';
import { ReportsScreen } from './ReportsScreen';

beforeEach(resetOutbox);

test('a viewer is invited to sign in', () => {
  renderScreen(<ReportsScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in to report' }));

  expect(getCurrentRoute().name).toBe('SignIn');
});

describe('a citizen', () => {
  beforeEach(() => void signInAs('citizen'));

  test('sees the ticket, the status, the note and the unread mark', async () => {
    stubOwnReports([buildReport({ status: 'resolved', staff_note: 'Ditambal.', unread: true })]);

    renderScreen(<ReportsScreen />);

    expect(await screen.findByText('#0987 · Road')).toBeOnTheScreen();
    expect(screen.getByText('Resolved')).toBeOnTheScreen();
    expect(screen.getByText('Ditambal.')).toBeOnTheScreen();
    expect(screen.getByText(/^New update/)).toBeOnTheScreen();
  });

  test('opens a report', async () => {
    stubOwnReports([buildReport()]);
    renderScreen(<ReportsScreen />);

    fireEvent.press(await screen.findByText('Lubang dalam di depan pasar'));

    expect(getCurrentRoute()).toEqual({ name: 'ReportDetail', params: { reportId: 'report-1' } });
  });

  test('with no reports can start one', async () => {
    stubOwnReports([]);
    renderScreen(<ReportsScreen />);
    await screen.findByText('No reports yet');

    fireEvent.press(screen.getByRole('button', { name: 'New report' }));

    expect(getCurrentRoute().name).toBe('NewReport');
  });

  test('retries a list that failed to load', async () => {
    stubApiFailure('get', '/reports', { status: 500 });
    renderScreen(<ReportsScreen />);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    stubOwnReports([buildReport()]);

    fireEvent.press(retryButton);

    expect(await screen.findByText('#0987 · Road')).toBeOnTheScreen();
  });

  test('retries a second page that failed to load', async () => {
    const firstPage = { items: [buildReport()], next_cursor: 'page-2', unread_count: 0 };
    stubApi('get', '/reports', ({ params }) => {
      if (params.cursor) throw new Error('The second page is unavailable');
      return firstPage;
    });
    renderScreen(<ReportsScreen />);
    await screen.findByRole('button', { name: 'Load more', busy: false });
    await pressButton('Load more');
    await screen.findByText('Something went wrong. Try again.');
    stubOwnReports([buildReport({ id: 'report-2', ticket_number: 12 })]);

    await pressButton('Load more');

    expect(await screen.findByText('#0012 · Road')).toBeOnTheScreen();
  });

  test('sees a queued report offline, with no cached list', async () => {
    onlineManager.setOnline(false);
    await enqueueReport(REPORT_VALUES, [await importPhoto()]);

    renderScreen(<ReportsScreen />);

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });

  test('sees a report once when the server has it and the queue still holds it', async () => {
    const id = await enqueueReport(REPORT_VALUES, [await importPhoto()]);
    stubOwnReports([buildReport({ id })]);

    renderScreen(<ReportsScreen />);

    await screen.findByText('Submitted');
    expect(screen.queryByText('Queued')).toBeNull();
  });
});

describe('staff', () => {
  beforeEach(() => {
    signInAs('admin');
    stubRegion();
  });

  function stubTriage(items = [buildReport({ affected_count: 3 })]) {
    return stubApi('get', '/reports/triage', { items, next_cursor: null });
  }

  test('see how many citizens a report affects', async () => {
    stubTriage();

    renderScreen(<ReportsScreen />);

    expect(await screen.findByText('3 affected')).toBeOnTheScreen();
  });

  test('combine search, filters and sort in one request', async () => {
    const requests = stubTriage();
    renderScreen(<ReportsScreen />);
    await screen.findByText('3 affected');

    fireEvent.changeText(screen.getByRole('searchbox'), ' banjir ');
    fireEvent.press(screen.getByRole('button', { name: 'Open' }));
    fireEvent.press(screen.getByRole('button', { name: 'Filter and sort' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Most affected' }));
    fireEvent.press(screen.getByRole('button', { name: 'Flood' }));
    selectOption('District', 'Tembalang');

    await waitFor(() =>
      expect(requests.at(-1)?.params).toEqual({
        q: 'banjir',
        status: 'open',
        category: 'flood',
        district: 'Tembalang',
        sort: 'affected',
        cursor: null,
      }),
    );
  });

  test('clear filters that match nothing', async () => {
    stubTriage([]);
    renderScreen(<ReportsScreen />, { params: { category: 'flood' } });
    const clearButton = await screen.findByRole('button', { name: 'Clear search and filters' });
    stubTriage();

    fireEvent.press(clearButton);

    expect(await screen.findByText('3 affected')).toBeOnTheScreen();
  });

  test('get the whole list when the URL has an unknown status', async () => {
    const requests = stubTriage();

    renderScreen(<ReportsScreen />, { params: { status: 'late' } });

    await screen.findByText('3 affected');
    expect(requests[0]?.params).toEqual({ cursor: null });
  });

  test('open a report from its pin on the map', async () => {
    stubApi('get', '/reports/{report_id}', buildReport());
    stubApi('get', '/reports/triage/map', { items: [buildReport()], is_truncated: false });
    renderScreen(<ReportsScreen />, { params: { view: 'map' } });

    fireEvent.press(await screen.findByLabelText('#0987 Road, Submitted'));
    fireEvent.press(await screen.findByText('Lubang dalam di depan pasar'));

    expect(getCurrentRoute()).toEqual({ name: 'ReportDetail', params: { reportId: 'report-1' } });
  });

  test('are told when the map holds only some of the matches', async () => {
    stubApi('get', '/reports/triage/map', { items: [buildReport()], is_truncated: true });

    renderScreen(<ReportsScreen />, { params: { view: 'map' } });

    expect(await screen.findByText(/^Showing the first 1\./)).toBeOnTheScreen();
  });
});
