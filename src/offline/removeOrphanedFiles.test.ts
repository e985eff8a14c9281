import { buildDraftKey, writeDraft } from './drafts/draftStore';
import { removeOrphanedFiles } from './removeOrphanedFiles';
import { fileStore } from './storage/fileStore';
import { createTestOutbox } from './testing/createTestOutbox';
import { importPhoto, listFileIds, removeAllFiles, REPORT_VALUES } from './testing/fixtures';

const HOUR_MS = 3_600_000;

async function getLastImportTime() {
  return Math.max(...(await fileStore.list()).map(({ importedAt }) => importedAt));
}

beforeEach(removeAllFiles);

test('only a file that no item and no draft refers to is deleted', async () => {
  const [queuedPhoto, draftPhoto] = [await importPhoto(), await importPhoto()];
  await importPhoto();
  await createTestOutbox().outbox.enqueueReport(REPORT_VALUES, [queuedPhoto]);
  await writeDraft(buildDraftKey('budi', 'report'), { photos: [draftPhoto] });

  await removeOrphanedFiles((await getLastImportTime()) + 25 * HOUR_MS);

  expect((await listFileIds()).sort()).toEqual([queuedPhoto.id, draftPhoto.id].sort());
});

test('a file imported within the last day is kept', async () => {
  const photo = await importPhoto();

  await removeOrphanedFiles((await getLastImportTime()) + 23 * HOUR_MS);

  expect(await listFileIds()).toEqual([photo.id]);
});
