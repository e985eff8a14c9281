import { act, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Modal, Platform, View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { usePreferences } from '@/session/preferences';

import { ThemeProvider } from './ThemeProvider';

// Other tests ignore classes. These compile them as Metro does, and run NativeWind's phone runtime.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css'],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: 'utf8', stdio: 'pipe' },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

function renderInModal(className) {
  render(
    <ThemeProvider>
      <Modal>
        <View testID="styled-view" className={className} />
      </Modal>
    </ThemeProvider>,
  );
}

test('a class inside a modal resolves the theme variables', () => {
  renderInModal('rounded-card bg-card p-4');

  expect(screen.getByTestId('styled-view')).toHaveStyle({
    backgroundColor: 'rgba(42, 42, 42, 1)',
    borderRadius: 15,
    padding: 16,
  });
});

test('a class follows a change of theme', async () => {
  renderInModal('bg-card');

  await act(async () => usePreferences.setState({ theme: 'light' }));

  expect(screen.getByTestId('styled-view')).toHaveStyle({
    backgroundColor: 'rgba(255, 255, 255, 1)',
  });
});
