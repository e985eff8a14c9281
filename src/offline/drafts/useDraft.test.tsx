import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { signInAs } from '@/testing/session';

import { createTestOutbox } from '../testing/createTestOutbox';
import { importPhoto, REPORT_VALUES } from '../testing/fixtures';
import { useDraft } from './useDraft';

async function openForm({ enabled = true } = {}) {
  const { result, unmount } = renderHook(() => {
    const form = useForm({ defaultValues: { description: '', photos: [] } });
    return { form, draft: useDraft('report', form, { enabled }) };
  });
  await waitFor(() => expect(result.current.draft.isLoaded).toBe(true));
  return { ...result.current, unmount };
}

async function saveDraft(name, value) {
  const { form, unmount } = await openForm();
  await act(async () => form.setValue(name, value));
  unmount();
}

test('a draft restores its picked files', async () => {
  const photo = await importPhoto();
  await saveDraft('photos', [photo]);

  const { form, draft } = await openForm();

  expect(form.getValues('photos')).toEqual([photo]);
  expect(draft.isRestored).toBe(true);
});

test("a user never gets another user's draft", async () => {
  signInAs('citizen', { id: 'sari' });
  await saveDraft('description', 'Jalan berlubang');
  signInAs('citizen', { id: 'budi' });

  const { form } = await openForm();

  expect(form.getValues('description')).toBe('');
});

test('a cleared draft is not restored', async () => {
  await saveDraft('description', 'Jalan berlubang');
  await act((await openForm()).draft.clear);

  const { draft } = await openForm();

  expect(draft.isRestored).toBe(false);
});

test('a disabled draft neither restores nor clears the stored one', async () => {
  await saveDraft('description', 'Jalan berlubang');

  const disabled = await openForm({ enabled: false });
  await act(disabled.draft.clear);

  expect(disabled.form.getValues('description')).toBe('');
  expect((await openForm()).form.getValues('description')).toBe('Jalan berlubang');
});

test('a draft is not restored when the app is killed just after its item is stored', async () => {
  await saveDraft('description', 'Jalan berlubang');
  const { outbox } = createTestOutbox();
  const { draft } = await openForm();
  jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('the app was killed'));

  await act(() => draft.commit((draftKey) => outbox.enqueueReport(REPORT_VALUES, [], draftKey)));

  expect((await openForm()).draft.isRestored).toBe(false);
});

test('a change after the commit starts no new draft', async () => {
  const { form, draft } = await openForm();
  await act(() => draft.commit(async () => undefined));

  await act(async () => form.setValue('description', 'Jalan berlubang'));

  expect((await openForm()).draft.isRestored).toBe(false);
});

test('a draft is still saved after a failed commit', async () => {
  const { form, draft } = await openForm();
  await expect(draft.commit(() => Promise.reject(new Error('disk is full')))).rejects.toThrow();

  await act(async () => form.setValue('description', 'Jalan berlubang'));

  expect((await openForm()).form.getValues('description')).toBe('Jalan berlubang');
});
