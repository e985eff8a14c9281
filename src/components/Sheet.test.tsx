import { useNavigation } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { renderScreen } from '@/testing/render';

import { Button } from './Button';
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

test('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<Sheet isVisible={false} title="Filters" onClose={jest.fn()} />);

  screen.rerender(<Sheet isVisible title="Filters" onClose={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('closes when another screen opens above its own', () => {
  const onClose = jest.fn();
  function SheetScreen() {
    const navigation = useNavigation();
    return (
      <Sheet isVisible title="Filters" onClose={onClose}>
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </Sheet>
    );
  }
  renderScreen(<SheetScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
