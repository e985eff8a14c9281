import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last button with this name, which is the dialog's when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const [button] = (await screen.findAllByRole('button', { name })).slice(-1);
  // A form validates asynchronously, so its updates follow the press.
  await act(async () => {
    if (button) fireEvent.press(button);
  });
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
