import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApi, stubApiFailure } from '@/testing/stubApi';

import { stubDownload } from '../testing/stubDownload';
import { ExportButton } from './ExportButton';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.mocked(shareAsync).mockClear());

function openSheet() {
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
}

test('staff share the recap of the shown year', async () => {
  signInAs('supervisor');
  const requests = stubDownload('get', '/exports/recap.xlsx', 'recap bytes');
  renderScreen(<ExportButton kind="projects" year={2027} />);
  openSheet();

  fireEvent.press(screen.getByText('Recap workbook 2027'));

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(uri).toMatch(/recap_2027_.*\.xlsx$/);
  expect(await new File(uri).text()).toBe('recap bytes');
  expect(requests[0]?.params).toEqual({ year: 2027, language: 'en' });
});

test('a viewer is offered open data only', () => {
  renderScreen(<ExportButton kind="projects" />);

  openSheet();

  expect(screen.getByText('Project table')).toBeOnTheScreen();
  expect(screen.queryByText('Recap workbook')).toBeNull();
});

test('a citizen has no button for reports', () => {
  signInAs('citizen');

  renderScreen(<ExportButton kind="reports" />);

  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('a download shows its progress', async () => {
  stubApi('get', '/open-data/oc4ids.json', () => new Promise<never>(() => undefined));
  renderScreen(<ExportButton kind="projects" />);
  openSheet();

  fireEvent.press(screen.getByText('OC4IDS feed'));

  expect(await screen.findByLabelText('Preparing the file')).toBeOnTheScreen();
});

test('a failed download says why and shares nothing', async () => {
  stubApiFailure('get', '/open-data/projects.csv', 'network');
  renderScreen(<ExportButton kind="projects" />);
  openSheet();

  fireEvent.press(screen.getByText('Project table'));

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
