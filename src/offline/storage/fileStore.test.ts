import { File } from 'expo-file-system';

import { createPickedFile, importPhoto } from '../testing/fixtures';
import { fileStore } from './fileStore';
import { MissingFileError } from './types';

test('an imported file moves out of the cache directory', async () => {
  const pickedFile = createPickedFile('site photo');
  const file = await fileStore.importFile(pickedFile.uri, 'image/jpeg');

  const { uri } = await fileStore.openUri(file);
  expect(await new File(uri).text()).toBe('site photo');
  expect(pickedFile.exists).toBe(false);
  expect(file.byteCount).toBe(10);
});

test('a file part refers to the stored file by URI', async () => {
  const file = await fileStore.importFile(createPickedFile().uri, 'video/mp4');
  const formData = { append: jest.fn() };

  await fileStore.appendFilePart(formData, 'file', file);

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: `file:///mock/document/local-files/${file.id}/upload.mp4`,
    name: 'upload.mp4',
    type: 'video/mp4',
  });
});

test('a file part for a deleted file throws MissingFileError', async () => {
  const file = await importPhoto();
  await fileStore.remove(file.id);

  await expect(fileStore.appendFilePart(new FormData(), 'file', file)).rejects.toThrow(
    MissingFileError,
  );
});
