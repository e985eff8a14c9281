import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { renderScreen } from '@/testing/render';

import { QueryState } from './QueryState';
import { Text } from './Text';

const networkError = new ApiError('', { kind: 'network' });

function renderQueryState(query) {
  renderScreen(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
}

test('shows a skeleton while loading', () => {
  renderQueryState({ isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  ['cached data after a failed refetch', { data: 'Cached', error: networkError }, 'Cached'],
  ['the offline state with nothing cached', { isPaused: true }, 'You are offline'],
  [
    'not found for a deleted record',
    { data: 'Cached', error: new ApiError('', { kind: 'response', status: 404 }) },
    'Not found',
  ],
  [
    'not found for a malformed ID',
    { error: new ApiError('', { kind: 'response', status: 422 }) },
    'Not found',
  ],
])('shows %s', (_description, query, expectedText) => {
  renderQueryState(query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('retries after an error', () => {
  const refetch = jest.fn();
  renderQueryState({ error: networkError, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
