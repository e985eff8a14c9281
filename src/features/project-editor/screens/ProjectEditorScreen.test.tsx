import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProjectDetail, PROJECT_ID } from '@/features/projects/testing/builders';
import type { ProjectDetail } from '@/features/projects/types';
import { stubRegion } from '@/features/region/testing/stubRegion';
import { pickDate, selectOption } from '@/testing/fields';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { buildProfile, signInAs } from '@/testing/session';
import { stubApi, stubApiFailure, type StubbedRequest } from '@/testing/stubApi';

import { ProjectEditorScreen } from './ProjectEditorScreen';

const PROJECT_PATH = '/projects/{project_id}';

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function waitForRoute(name: string) {
  return waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

async function renderSavedProject(overrides: Partial<ProjectDetail> = {}) {
  stubApi('get', PROJECT_PATH, buildProjectDetail(overrides));
  renderScreen(<ProjectEditorScreen />, { params: { projectId: PROJECT_ID } });
  await screen.findByLabelText('Name');
}

async function renderCompletedNewProject() {
  renderScreen(<ProjectEditorScreen />);
  enterText('Name', ' Jembatan Sumurboto ');
  selectOption('Category', 'bridge');
  pressButton('Place pin');
  enterText('Search village or district', 'Sumurboto');
  fireEvent.press(await screen.findByRole('button', { name: 'Sumurboto, Banyumanik' }));
  pressButton('Use this location');
  await screen.findByDisplayValue(/Sumurboto, Banyumanik/);
  enterText('Budget ceiling', '1500000000');
  enterText('Contract value', '1250000000');
  pickDate('Start date', '2027-01-01');
  pickDate('End date', '2027-12-31');
}

function echoProject({ body }: Pick<StubbedRequest, 'body'>) {
  return buildProjectDetail(body as Partial<ProjectDetail>);
}

beforeEach(() => {
  signInAs('admin');
  stubRegion();
  stubApi('get', '/staff', {
    items: [
      { ...buildProfile({ id: 'agus', role: 'supervisor', display_name: 'Agus' }), active: true },
      { ...buildProfile({ id: 'budi', role: 'supervisor', display_name: 'Budi' }), active: false },
      { ...buildProfile({ id: 'ratna', role: 'admin', display_name: 'Ratna' }), active: true },
    ],
    next_cursor: null,
  });
});

describe('a new project', () => {
  test('is saved with its schedule, progress and supervisors, and then opened', async () => {
    const requests = stubApi('post', '/projects', echoProject);
    await renderCompletedNewProject();

    enterText('Current actual progress', '45,5');
    pressButton('Choose supervisors');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Agus' }));
    pressButton('Done');
    fireEvent(screen.getByLabelText('Publish'), 'valueChange', true);
    pressButton('Save project');

    await waitForRoute('ProjectDetail');
    expect(requests[0]?.body).toMatchObject({
      name: 'Jembatan Sumurboto',
      category: 'bridge',
      lat: -7.0502,
      lng: 110.4263,
      contract_value: 1_250_000_000,
      disbursed: 0,
      budget_year: null,
      schedule: [
        { date: '2027-01-01', planned_pct: 0 },
        { date: '2027-12-31', planned_pct: 100 },
      ],
      actual_pct: 45.5,
      supervisor_ids: ['agus'],
      published: true,
    });
  });

  test('keeps edits made after a timeout that had in fact created it', async () => {
    const firstRequests = stubApiFailure('post', '/projects', 'timeout');
    await renderCompletedNewProject();
    pressButton('Save project');
    await screen.findByText('The server took too long to answer. Try again.');
    const createdProject = echoProject({ body: firstRequests[0]?.body });
    const retries = stubApi('post', '/projects', createdProject);
    const patches = stubApi('patch', PROJECT_PATH, createdProject);

    enterText('Contractor', 'CV Baru');
    pressButton('Save project');
    await screen.findByText(/already created this project/);
    pressButton('Save project');

    await waitForRoute('ProjectDetail');
    expect(retries[0]?.body).toMatchObject({ id: createdProject.id });
    expect(patches[0]?.body).toEqual({ contractor: 'CV Baru', version: 1 });
  });

  test('reports its missing fields and a broken money rule together', async () => {
    renderScreen(<ProjectEditorScreen />);

    enterText('Contract value', '1000');
    enterText('Disbursed', '1200');
    pressButton('Save project');

    await screen.findByText('The amount disbursed cannot be more than the contract value.');
    // Name, category, location, budget ceiling and the two dates.
    expect(screen.getAllByText('This is required.')).toHaveLength(6);
  });

  test('takes its dates from a pasted schedule', async () => {
    renderScreen(<ProjectEditorScreen />);

    pressButton('Paste from a spreadsheet');
    enterText('Two columns', '01/02/2027\t0\n01/03/2027\t45,5\n30/04/2027\t100');
    pressButton('Use these points');

    await screen.findByRole('button', { name: '1 Mar 2027, 45.5%' });
    expect(screen.getByLabelText('Start date')).toHaveTextContent(/1 Feb 2027/);
    expect(screen.getByLabelText('End date')).toHaveTextContent(/30 Apr 2027/);
  });

  test('says that saving needs a connection while offline', async () => {
    onlineManager.setOnline(false);

    renderScreen(<ProjectEditorScreen />);

    expect(await screen.findByText(/Saving needs a connection/)).toBeOnTheScreen();
  });
});

describe('a saved project', () => {
  test('keeps a name with a line break on one line', async () => {
    const requests = stubApi('patch', PROJECT_PATH, echoProject);
    await renderSavedProject();

    enterText('Name', 'Jembatan Garang \nTahap II');
    pressButton('Save project');

    await screen.findByText('Project saved');
    expect(requests[0]?.body).toEqual({ name: 'Jembatan Garang Tahap II', version: 1 });
  });

  test('sends only the changed fields, with the version', async () => {
    const requests = stubApi('patch', PROJECT_PATH, buildProjectDetail());
    await renderSavedProject({ version: 7 });

    enterText('Contractor', 'CV Baru');
    pressButton('Save project');

    await waitForRoute('Tabs');
    expect(requests[0]?.body).toEqual({ contractor: 'CV Baru', version: 7 });
  });

  test('acceptance check 5: disbursed above the contract value blocks saving', async () => {
    const requests = stubApi('patch', PROJECT_PATH, buildProjectDetail());
    await renderSavedProject();

    enterText('Disbursed', '1250000001');
    pressButton('Save project');

    await screen.findByText('The amount disbursed cannot be more than the contract value.');
    expect(requests).toEqual([]);
  });

  test('clears a money error when the other field is corrected', async () => {
    await renderSavedProject();
    enterText('Disbursed', '1300000000');
    pressButton('Save project');
    await screen.findByText(/disbursed cannot be more/);

    enterText('Contract value', '1300000000');

    await waitFor(() => expect(screen.queryByText(/disbursed cannot be more/)).toBeNull());
  });

  test('needs a reason for a new end date once it has been published', async () => {
    const requests = stubApi('patch', PROJECT_PATH, buildProjectDetail());
    await renderSavedProject();
    pickDate('End date', '2028-01-31');
    pressButton('Save project');
    await screen.findByText('This is required.');

    enterText('Reason for the change', 'Adendum 1');
    pressButton('Save project');

    await waitForRoute('Tabs');
    expect(requests.map((request) => request.body)).toEqual([
      {
        end_date: '2028-01-31',
        schedule: [
          { date: '2027-01-01', planned_pct: 0 },
          { date: '2028-01-31', planned_pct: 100 },
        ],
        change_reason: 'Adendum 1',
        version: 1,
      },
    ]);
  });

  test('needs no reason while it has never been published', async () => {
    await renderSavedProject({ published: false, ever_published: false });

    pickDate('End date', '2028-01-31');

    expect(screen.queryByLabelText('Reason for the change')).toBeNull();
  });

  test('shows a server refusal on its field', async () => {
    stubApiFailure('patch', PROJECT_PATH, {
      status: 422,
      errors: [{ field: 'supervisor_ids', code: 'unknown_supervisor', limit: null }],
    });
    await renderSavedProject();

    pressButton('Save project');

    expect(await screen.findByText(/supervisors is no longer active/)).toBeOnTheScreen();
  });

  test('offers only active supervisors', async () => {
    await renderSavedProject();

    pressButton('Choose supervisors');

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/Agus/);
  });

  test('combines a concurrent edit after asking about the field that both changed', async () => {
    stubApiFailure('patch', PROJECT_PATH, { status: 409, code: 'version_conflict' });
    await renderSavedProject();
    const theirProject = buildProjectDetail({
      version: 2,
      name: 'Nama Mereka',
      contractor: 'PT Mereka',
    });
    stubApi('get', PROJECT_PATH, theirProject);
    enterText('Contractor', 'CV Saya');
    pressButton('Save project');
    expect(await screen.findByRole('button', { name: 'Combine the changes' })).toBeDisabled();
    const requests = stubApi('patch', PROJECT_PATH, theirProject);

    fireEvent.press(screen.getByRole('radio', { name: 'Mine: CV Saya' }));
    pressButton('Combine the changes');
    await screen.findByDisplayValue('Nama Mereka');
    pressButton('Save project');

    await waitForRoute('Tabs');
    expect(requests[0]?.body).toEqual({ contractor: 'CV Saya', version: 2 });
  });

  test('asks before discarding edits', async () => {
    await renderSavedProject();
    enterText('Contractor', 'CV Baru');

    pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation, also with unsaved edits', async () => {
    const requests = stubApi('delete', PROJECT_PATH);
    await renderSavedProject();
    enterText('Contractor', 'CV Baru');
    pressButton('Delete project');
    expect(requests).toEqual([]);

    pressButton('Delete');

    await waitForRoute('Tabs');
    expect(requests).toHaveLength(1);
  });

  test('is not found after someone else deleted it', async () => {
    stubApiFailure('get', PROJECT_PATH, { status: 404 });

    renderScreen(<ProjectEditorScreen />, { params: { projectId: PROJECT_ID } });

    expect(await screen.findByText('Project not found')).toBeOnTheScreen();
  });
});

describe('the schedule editor', () => {
  const schedule = [
    { date: '2027-07-02', planned_pct: 40 },
    { date: '2027-12-31', planned_pct: 100 },
  ];

  test('turns a preset into editable points', async () => {
    await renderSavedProject();

    fireEvent.press(screen.getByRole('radio', { name: 'S-curve' }));
    pressButton('Edit these points');

    expect(await screen.findByRole('button', { name: '2 Jul 2027, 50%' })).toBeOnTheScreen();
  });

  test('reports a falling plan as soon as the point is added', async () => {
    await renderSavedProject({ schedule });

    pressButton('Add a point');
    pickDate('Date', '2027-09-01');
    enterText('Planned progress', '35');
    pressButton('Use this point');

    expect(await screen.findByText(/cannot fall from one point to the next/)).toBeOnTheScreen();
  });

  test('fits custom points to a new end date', async () => {
    await renderSavedProject({ schedule });
    pickDate('End date', '2028-01-20');

    pressButton('Fit the points to the dates');

    expect(await screen.findByRole('button', { name: '12 Jul 2027, 40%' })).toBeOnTheScreen();
  });

  test('names a pasted row that cannot be read, and keeps the text', async () => {
    await renderSavedProject();

    pressButton('Paste from a spreadsheet');
    enterText('Two columns', '31/01/2027\t5\n12/31/2027\t100');
    pressButton('Use these points');

    await screen.findByText(/^Row 2: the date cannot be read/);
    expect(screen.getByLabelText('Two columns')).toHaveDisplayValue(/12\/31\/2027/);
  });
});
