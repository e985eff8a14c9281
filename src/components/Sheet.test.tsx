import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Sheet } from './Sheet';

test('shows its content only while it is visible', () => {
  render(<Sheet isVisible title="Filters" onClose={jest.fn()} />);
  expect(screen.getByText('Filters')).toBeOnTheScreen();

  screen.rerender(<Sheet isVisible={false} title="Filters" onClose={jest.fn()} />);

  expect(screen.queryByText('Filters')).toBeNull();
});

test('the hardware back button closes the sheet instead of the screen', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isVisible title="Filters" onClose={onClose} />);

  const isHandled = addListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
