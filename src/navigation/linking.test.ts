import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import { linking } from './linking';
import { screens } from './screens';

function resolveRoute(path) {
  const route = getStateFromPath(path, linking.config).routes.at(-1);
  return route.state?.routes.at(-1) ?? route;
}

test.each(Object.entries(screens))('%s has a URL that leads back to it', (name, { path }) => {
  const url = `/${path.replace(/:\w+\??/g, '7')}`;

  expect(resolveRoute(url).name).toBe(name);
  expect(getPathFromState(getStateFromPath(url, linking.config), linking.config)).toBe(url);
});

test('a deep link opens above the tabs', () => {
  const { routes } = getStateFromPath('/projects/project-1', linking.config);

  expect(routes.map((route) => route.name)).toEqual(['Tabs', 'ProjectDetail']);
});

test('an unknown path is not found', () => {
  expect(resolveRoute('/no/such/screen').name).toBe('NotFound');
});

test('the sign-in callback opens no screen', () => {
  getLinkingURL.mockReturnValueOnce('tilik://sign-in-callback?code=1');

  expect(linking.getInitialURL()).toBeNull();
});
