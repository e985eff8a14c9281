import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildProjectDetail } from '@/features/projects/testing/builders';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { ProblemFlagCard } from './ProblemFlagCard';

function renderAsAssignedSupervisor(overrides = {}) {
  const project = buildProjectDetail({ supervisor_ids: [signInAs('supervisor').id], ...overrides });
  renderScreen(<ProblemFlagCard project={project} />);
  return project;
}

test('a viewer sees a flagged problem and cannot change it', () => {
  renderScreen(<ProblemFlagCard project={buildProjectDetail({ problem_flag: true })} />);

  expect(screen.getByText('The department has flagged a problem on this project.')).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});

test('an unassigned supervisor cannot flag a problem', () => {
  signInAs('supervisor');

  renderScreen(<ProblemFlagCard project={buildProjectDetail()} />);

  expect(screen.queryByRole('button')).toBeNull();
});

test('a supervisor flags a problem with a note', async () => {
  const requests = stubApi('patch', '/projects/{project_id}', renderAsAssignedSupervisor());

  await pressButton('Flag a problem');
  fireEvent.changeText(await screen.findByLabelText('What is the problem?'), 'Lahan belum bebas');
  await pressButton('Flag problem');

  expect(await screen.findByText('Problem flagged')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    problem_flag: true,
    problem_note: 'Lahan belum bebas',
    version: 1,
  });
});

test('flagging needs a note', async () => {
  renderAsAssignedSupervisor();

  await pressButton('Flag a problem');
  await pressButton('Flag problem');

  expect(await screen.findByText('This is required.')).toBeVisible();
});

test('a supervisor clears the flag', async () => {
  const project = renderAsAssignedSupervisor({ problem_flag: true, problem_note: 'Banjir' });
  const requests = stubApi('patch', '/projects/{project_id}', project);

  await pressButton('Clear the flag');
  await pressButton('Clear flag');

  expect(await screen.findByText('Flag cleared')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ problem_flag: false, problem_note: null, version: 1 });
});

test('a failed save is shown and keeps the note', async () => {
  stubApiFailure('patch', '/projects/{project_id}', { status: 500 });
  renderAsAssignedSupervisor();

  await pressButton('Flag a problem');
  fireEvent.changeText(await screen.findByLabelText('What is the problem?'), 'Lahan belum bebas');
  await pressButton('Flag problem');

  expect(await screen.findByText('The server has a problem. Try again in a moment.')).toBeVisible();
  expect(screen.getByDisplayValue('Lahan belum bebas')).toBeVisible();
});

test('offline, the sheet says that it needs a connection', async () => {
  onlineManager.setOnline(false);
  renderAsAssignedSupervisor();

  await pressButton('Flag a problem');

  expect(await screen.findByText('Changing the flag needs a connection.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Flag problem' })).toBeDisabled();
});
