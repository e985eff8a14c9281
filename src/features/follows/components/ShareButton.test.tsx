import { screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { getAppUrl } from '@/api/urls';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';

import { ShareButton } from './ShareButton';

const PROJECT = { id: 'project-1', name: 'Jembatan Sikopek', published: true };

it("opens the share sheet with the project's name and link", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = getAppUrl('/projects/project-1');
  renderScreen(<ShareButton project={PROJECT} />);

  await pressButton('Share project');

  expect(share).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? { message: 'Jembatan Sikopek', url }
      : { title: 'Jembatan Sikopek', message: `Jembatan Sikopek\n${url}` },
  );
});

it('says so when the share sheet fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity found'));
  renderScreen(<ShareButton project={PROJECT} />);

  await pressButton('Share project');

  expect(await screen.findByText('The link could not be shared.')).toBeOnTheScreen();
});

it('is absent for a draft', () => {
  renderScreen(<ShareButton project={{ ...PROJECT, published: false }} />);

  expect(screen.queryByLabelText('Share project')).toBeNull();
});
