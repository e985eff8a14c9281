import { act, render } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { signInAs } from '@/testing/session';
import { stubApi } from '@/testing/stubApi';

import { BRIDGE, importAttachment } from '../testing/fixtures';
import { outbox } from './appOutbox';
import { KeepAwakeWhileSending } from './KeepAwakeWhileSending';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test('the screen is kept on once an upload starts', async () => {
  signInAs('supervisor');
  stubApi('post', '/media', () => new Promise(() => undefined));
  await outbox.enqueueMedia(BRIDGE, [await importAttachment('video')]);
  render(<KeepAwakeWhileSending />);
  expect(useKeepAwake).not.toHaveBeenCalled();

  await act(async () => void outbox.flushQueue());

  expect(useKeepAwake).toHaveBeenCalled();
});
