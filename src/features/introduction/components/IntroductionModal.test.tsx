import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { usePreferences } from '@/session/preferences';
import { pressButton } from '@/testing/interactions';

import { IntroductionModal } from './IntroductionModal';

test.each([[['Skip']], [['Next', 'Next', 'Open the map']]])(
  '%j ends it for good',
  async (buttonNames) => {
    render(<IntroductionModal />);

    for (const name of buttonNames) await pressButton(name);

    expect(screen.queryByText('Tilik')).toBeNull();
    expect(usePreferences.getState().hasSeenIntroduction).toBe(true);
  },
);

test('does not show in front of a deep link', () => {
  getLinkingURL.mockReturnValueOnce('tilik://projects/project-1');

  render(<IntroductionModal />);

  expect(screen.queryByText('Skip')).toBeNull();
});
