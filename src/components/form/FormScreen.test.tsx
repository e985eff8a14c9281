import { screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod/v3';

import { ApiError } from '@/api/ApiError';
import { usePreferences } from '@/session/preferences';
import { pickDate, selectOption } from '@/testing/fields';
import { enterText, pressButton } from '@/testing/interactions';
import { getCurrentRoute, renderScreen } from '@/testing/render';

import { DateField } from './DateField';
import { FormScreen } from './FormScreen';
import { MoneyField } from './MoneyField';
import { PercentField } from './PercentField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';
import { requireNumber, useZodForm } from './useZodForm';

const schema = z.object({
  name: z.string().trim().min(3).max(10),
  amount: requireNumber(z.number()),
  percent: requireNumber(z.number().max(100)),
  date: z.string().date(),
  category: z.enum(['road', 'bridge']),
});
const validValues = { name: 'Jalan', amount: 1, percent: 1, date: '2027-01-01', category: 'road' };
const options = [
  { value: 'road', label: 'Road' },
  { value: 'bridge', label: 'Bridge' },
];

function ExampleForm({ onSubmit = jest.fn() }) {
  const form = useZodForm(schema, validValues);
  return (
    <FormScreen title="Example" form={form} submitLabel="Save" onSubmit={onSubmit}>
      <TextField control={form.control} name="name" label="Name" maxLength={10} />
      <MoneyField control={form.control} name="amount" label="Amount" />
      <PercentField control={form.control} name="percent" label="Percent" />
      <DateField control={form.control} name="date" label="Date" />
      <SelectField control={form.control} name="category" label="Category" options={options} />
    </FormScreen>
  );
}

test('submits parsed values', async () => {
  const onSubmit = jest.fn();
  renderScreen(<ExampleForm onSubmit={onSubmit} />);

  enterText('Amount', '1250000000');
  enterText('Percent', '45,5');
  pickDate('Date', '2027-07-01');
  selectOption('Category', 'bridge');
  await pressButton('Save');

  await waitFor(() =>
    expect(onSubmit).toHaveBeenCalledWith({
      name: 'Jalan',
      amount: 1250000000,
      percent: 45.5,
      date: '2027-07-01',
      category: 'bridge',
    }),
  );
});

test('groups money digits while typing', () => {
  renderScreen(<ExampleForm />);

  enterText('Amount', '1250000');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.250.000');
});

test.each([
  ['Name', ' ', 'This is required.'],
  ['Name', 'ab', 'Use at least 3 characters.'],
  ['Name', 'abcdefghijk', 'Use at most 10 characters.'],
  ['Amount', '', 'This is required.'],
  ['Percent', '101', 'Enter 100 or less.'],
  ['Percent', '4,5,6', 'This value is not valid.'],
])('%s of "%s" shows "%s"', async (label, text, expectedMessage) => {
  renderScreen(<ExampleForm />);

  enterText(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows errors in the chosen language', async () => {
  usePreferences.setState({ language: 'id' });
  renderScreen(<ExampleForm />);

  enterText('Name', 'ab');
  await pressButton('Save');

  expect(await screen.findByText('Minimal 3 karakter.')).toBeOnTheScreen();
});

test.each(['amount', 'field_not_in_form'])('shows a server error for %s', async (field) => {
  const fieldErrors = [{ field, code: 'too_large', message: '', limit: 1000 }];
  const error = new ApiError('', { kind: 'response', status: 422, fieldErrors });
  renderScreen(<ExampleForm onSubmit={jest.fn().mockRejectedValue(error)} />);

  await pressButton('Save');

  expect(await screen.findByText('Enter 1,000 or less.')).toBeOnTheScreen();
});

test('keeps typed text after a failed request', async () => {
  const error = new ApiError('', { kind: 'network' });
  renderScreen(<ExampleForm onSubmit={jest.fn().mockRejectedValue(error)} />);

  enterText('Name', 'Jembatan');
  await pressButton('Save');

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jembatan');
});

test('leaves an edited form only after confirmation', async () => {
  renderScreen(<ExampleForm />);
  enterText('Name', 'Jembatan');

  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('UnderTest');
  await pressButton('Discard');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});
