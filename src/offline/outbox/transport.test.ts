import { CanceledError } from 'axios';

import { apiClient } from '@/api/client';
import { signInAs } from '@/testing/session';
import { stubApi } from '@/testing/stubApi';

import { fileStore } from '../storage/fileStore';
import { importPhoto } from '../testing/fixtures';
import { createTransport } from './transport';

const transport = createTransport(apiClient, fileStore);

function buildOptions(failedAttemptCount = 0) {
  return {
    token: 'owner-token',
    failedAttemptCount,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

/** Starts an upload that never ends unless it is aborted. */
async function startUnansweredUpload(failedAttemptCount = 0) {
  let requestConfig;
  apiClient.defaults.adapter = (config) =>
    new Promise((_resolve, reject) => {
      requestConfig = config;
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  const options = buildOptions(failedAttemptCount);
  const onFailure = jest.fn();
  const photo = await importPhoto();
  jest.useFakeTimers();
  transport.uploadReportPhoto(photo, options).catch(onFailure);
  await jest.advanceTimersByTimeAsync(0);
  return { requestConfig, options, onFailure };
}

afterEach(() => jest.useRealTimers());

test("a request carries its owner's token, whoever is signed in", async () => {
  signInAs('admin');
  const photo = await importPhoto();
  const requests = stubApi('post', '/report-photos', { id: photo.id });

  await transport.uploadReportPhoto(photo, buildOptions());

  expect(requests[0].authorization).toBe('Bearer owner-token');
});

test('an upload that sends nothing for 60 seconds fails with no status', async () => {
  const { onFailure } = await startUnansweredUpload();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onFailure.mock.lastCall[0].failure).toMatchObject({ status: null });
});

test.each([
  [1, 120_000],
  [50, 300_000],
])('after %d failed attempts, an upload may stall for %d ms', async (attemptCount, timeoutMs) => {
  const { onFailure } = await startUnansweredUpload(attemptCount);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onFailure).toHaveBeenCalled();
});

test('a slow upload reports its progress and does not time out', async () => {
  const { requestConfig, options, onFailure } = await startUnansweredUpload();

  for (const progress of [0.25, 0.5, 0.75]) {
    await jest.advanceTimersByTimeAsync(50_000);
    requestConfig.onUploadProgress({ progress });
  }

  expect(options.onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
  expect(onFailure).not.toHaveBeenCalled();
});

test('a deleted local file fails with file_missing', async () => {
  const photo = await importPhoto();
  await fileStore.remove(photo.id);

  await expect(transport.uploadReportPhoto(photo, buildOptions())).rejects.toMatchObject({
    failure: { code: 'file_missing' },
  });
});
