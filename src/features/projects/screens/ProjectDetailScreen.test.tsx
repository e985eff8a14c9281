import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stubRegion } from '@/features/region/testing/stubRegion';
import { resetOutbox } from '@/offline/testing/resetOutbox';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { buildProfile, signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import type { ProjectTab } from '../screens';
import {
  buildChangeRecord,
  buildProgressUpdate,
  buildProjectDetail,
  PROJECT_ID,
} from '../testing/builders';
import type { ProjectDetail } from '../types';
import { ProjectDetailScreen } from './ProjectDetailScreen';

const PROJECT_PATH = '/projects/{project_id}';

function renderDetail(tab?: ProjectTab) {
  renderScreen(<ProjectDetailScreen />, { params: { projectId: PROJECT_ID, tab } });
}

async function renderProject(overrides: Partial<ProjectDetail> = {}, tab?: ProjectTab) {
  stubApi('get', PROJECT_PATH, buildProjectDetail(overrides));
  renderDetail(tab);
  await screen.findByRole('tab', { name: 'Overview' });
}

beforeEach(async () => {
  stubRegion();
  await resetOutbox();
});

describe('states', () => {
  test.each([404, 422])('a %d response is shown as not found', async (status) => {
    stubApiFailure('get', PROJECT_PATH, { status });

    renderDetail();

    expect(await screen.findByText('Project not found')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    stubApiFailure('get', PROJECT_PATH, 'network');
    renderDetail();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    stubApi('get', PROJECT_PATH, buildProjectDetail());

    fireEvent.press(retryButton);

    expect(await screen.findByText('Penggantian Jembatan Kali Garang')).toBeOnTheScreen();
  });

  test('a project that is not cached says so offline', async () => {
    onlineManager.setOnline(false);

    renderDetail();

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });

  test('the selected tab is kept in the route', async () => {
    await renderProject();

    fireEvent.press(screen.getByRole('tab', { name: 'Finance' }));

    expect(getCurrentRoute().params).toEqual({ projectId: PROJECT_ID, tab: 'finance' });
  });
});

describe('actions', () => {
  test('a viewer can follow and share', async () => {
    await renderProject();

    expect(screen.getByRole('button', { name: /^Follow/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Share/ })).toBeOnTheScreen();
  });

  test('a viewer who opens Comments is asked to sign in', async () => {
    stubApi('get', '/projects/{project_id}/comments', { items: [], next_cursor: null });
    await renderProject();

    fireEvent.press(screen.getByRole('tab', { name: 'Comments' }));

    expect(await screen.findByText('Sign in to comment')).toBeOnTheScreen();
  });

  test('a viewer can neither record nor edit', async () => {
    await renderProject();

    expect(screen.queryByRole('button', { name: /Record progress|Edit project/ })).toBeNull();
  });

  test('an unassigned supervisor can neither record nor edit', async () => {
    signInAs('supervisor');

    await renderProject({ supervisor_ids: ['someone-else'] });

    expect(screen.queryByRole('button', { name: /Record progress|Edit project/ })).toBeNull();
  });

  test('an assigned supervisor can record progress', async () => {
    await renderProject({ supervisor_ids: [signInAs('supervisor').id] });

    fireEvent.press(screen.getByRole('button', { name: 'Record progress' }));

    expect(getCurrentRoute()).toEqual({
      name: 'ProgressUpdate',
      params: { projectId: PROJECT_ID },
    });
  });

  test('an admin can edit', async () => {
    signInAs('admin');
    await renderProject();

    fireEvent.press(screen.getByRole('button', { name: 'Edit project' }));

    expect(getCurrentRoute()).toEqual({ name: 'ProjectEditor', params: { projectId: PROJECT_ID } });
  });
});

describe("an admin's Overview", () => {
  beforeEach(() => {
    signInAs('admin');
    const supervisor = buildProfile({ id: 'agus', role: 'supervisor', display_name: 'Agus' });
    stubApi('get', '/staff', { items: [{ ...supervisor, active: true }], next_cursor: null });
  });

  test('publishes an unpublished project', async () => {
    const requests = stubApi('post', '/imports/publish', { project_count: 1 });
    await renderProject({ published: false });
    stubApi('get', PROJECT_PATH, buildProjectDetail());

    fireEvent.press(screen.getByRole('button', { name: 'Publish now' }));
    fireEvent.press(screen.getByRole('button', { name: 'Publish' }));

    await waitFor(() => expect(screen.queryByText('Unpublished')).not.toBeOnTheScreen());
    expect(requests[0]?.body).toEqual({ project_ids: [PROJECT_ID] });
  });

  test('assigns the first supervisor', async () => {
    const requests = stubApi('post', '/imports/assign', { project_count: 1 });
    await renderProject();

    fireEvent.press(screen.getByRole('button', { name: 'Assign supervisors' }));
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Agus' }));
    fireEvent.press(screen.getByRole('button', { name: 'Assign to 1 project' }));

    expect(await screen.findByText('Assigned: Agus')).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ project_ids: [PROJECT_ID], supervisor_ids: ['agus'] });
  });

  test('leads to the staff editor when there is no supervisor to assign', async () => {
    stubApi('get', '/staff', { items: [], next_cursor: null });
    await renderProject();

    fireEvent.press(screen.getByRole('button', { name: 'Assign supervisors' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Add a staff account' }));

    expect(getCurrentRoute().name).toBe('StaffEditor');
  });
});

describe('Overview', () => {
  test('shows the contract, and only the optional fields that are filled', async () => {
    await renderProject({ funding_source: 'DAK' });

    for (const text of [
      'Late',
      'PT Karya Beton Utama',
      '1 Jan 2027',
      '31 Dec 2027',
      '365 days',
      'DAK',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Contract number')).toBeNull();
  });

  test.each([
    ['2026-12-29', 'Starts in 3 days'],
    ['2027-07-01', '183 days left'],
    ['2027-12-31', 'Ends today'],
    ['2028-01-01', '1 day past the end date'],
  ])('on %s it says "%s"', async (today, text) => {
    await renderProject({ today });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a problem flag stays visible when late outranks it', async () => {
    await renderProject({ problem_flag: true });

    expect(screen.getByText('Problem flagged')).toBeOnTheScreen();
  });

  test('lists the changes of one edit under one date, author and reason', async () => {
    const record = buildChangeRecord({ author_name: 'Ratna', reason: 'Adendum 1' });

    await renderProject({
      changes: [
        { ...record, kind: 'end_date', old_value: '2027-11-30', new_value: '2027-12-31' },
        { ...record, id: 'second', kind: 'contract_value', old_value: 1000, new_value: 1200 },
      ],
    });

    expect(screen.getByText('15 Jun 2027 · Ratna')).toBeOnTheScreen();
    expect(screen.getByLabelText('End date from 30 Nov 2027 to 31 Dec 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Contract value from Rp 1.000 to Rp 1.200')).toBeOnTheScreen();
    expect(screen.getByText('Reason: Adendum 1')).toBeOnTheScreen();
  });

  test('a schedule change opens its old and new points', async () => {
    await renderProject({
      changes: [
        {
          ...buildChangeRecord(),
          kind: 'schedule',
          old_value: [{ date: '2027-08-17', planned_pct: 80 }],
          new_value: [{ date: '2027-08-17', planned_pct: 65 }],
        },
      ],
    });

    fireEvent.press(screen.getByRole('button', { name: 'Compare the plans' }));

    expect(screen.getByRole('row')).toHaveTextContent('17 Aug 202780%65%');
  });
});

describe('Finance', () => {
  test('shows the amounts and the financial percentage', async () => {
    await renderProject({}, 'finance');

    for (const text of ['Rp 1.500.000.000', 'Rp 1.250.000.000', 'Rp 250.000.000', '20%']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows a dash as the financial percentage of a zero contract', async () => {
    await renderProject({ contract_value: 0, disbursed: 0, financial_pct: null }, 'finance');

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  test('dates each disbursement', async () => {
    const change = { ...buildChangeRecord(), old_value: 100_000, new_value: 250_000 };

    await renderProject({ changes: [{ ...change, kind: 'disbursed' }] }, 'finance');

    expect(screen.getByText('+Rp 150.000')).toBeOnTheScreen();
    expect(screen.getByText('15 Jun 2027')).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  const updates = [
    buildProgressUpdate(),
    buildProgressUpdate({
      id: 'correction',
      date: '2027-04-01',
      actual_pct: 22,
      planned_pct: 24.73,
    }),
    buildProgressUpdate({ id: 'first', date: '2027-04-01', actual_pct: 21, planned_pct: 24.73 }),
  ];

  test("shows today's plan and deviation", async () => {
    await renderProject({}, 'progress');

    expect(screen.getByText('49.73%')).toBeOnTheScreen();
    expect(screen.getByText('−19.73 pts')).toBeOnTheScreen();
  });

  test('touching the chart reads the latest update of the nearest date', async () => {
    await renderProject({ updates }, 'progress');

    fireEvent(screen.getByRole('img', { name: /^Chart of planned/ }), 'responderRelease', {
      nativeEvent: { locationX: 100 },
    });

    expect(screen.getByText('−2.73 pts')).toBeOnTheScreen();
  });

  test('the table gives the chart as text, with the original plan', async () => {
    await renderProject(
      { original_schedule: [{ date: '2027-10-31', planned_pct: 100 }] },
      'progress',
    );

    fireEvent.press(screen.getByRole('button', { name: 'Show as table' }));

    expect(screen.getByText('Original plan')).toBeOnTheScreen();
    expect(screen.getByRole('row', { name: /^1 Jul 2027/ })).toHaveTextContent(
      '1 Jul 202730%49.73%—',
    );
    expect(screen.getByRole('row', { name: /^31 Oct 2027/ })).toHaveTextContent(
      '31 Oct 2027——100%',
    );
  });

  test.each([
    [1, '1 day behind schedule'],
    [43, 'About 6 weeks behind schedule'],
    [150, 'About 5 months behind schedule'],
  ])('a lag of %d days reads "%s"', async (days, text) => {
    await renderProject({ lag: { days, planned_date: '2027-05-19' } }, 'progress');

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByText('30% was planned for 19 May 2027.')).toBeOnTheScreen();
  });

  test('each update shows its gain over the one before', async () => {
    await renderProject({ updates }, 'progress');

    expect(screen.getByText('+8')).toBeOnTheScreen();
  });

  test('a project with no update says so', async () => {
    await renderProject({ updates: [], actual_pct: 0 }, 'progress');

    expect(screen.getByText('No progress recorded yet')).toBeOnTheScreen();
  });
});
