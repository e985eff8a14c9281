import { captureException } from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

const crash = new Error('render failed');
const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  getContent.mockImplementation(() => {
    throw crash;
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

test('reports a crash to Sentry', () => {
  expect(captureException).toHaveBeenCalledWith(crash);
});

test('renders the content again on retry', () => {
  getContent.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
