import { signInAs } from '@/testing/session';
import { stubApi } from '@/testing/stubApi';

import { BRIDGE, buildUpdateValues } from '../testing/fixtures';
import { outbox } from './appOutbox';

test('items wait until a temporary password is changed', async () => {
  signInAs('supervisor', { must_change_password: true });
  const id = await outbox.enqueueUpdate(BRIDGE, buildUpdateValues(45), []);
  const requests = stubApi('post', '/projects/{project_id}/updates', { id });

  await outbox.flushQueue();
  const requestCountBeforeChange = requests.length;
  signInAs('supervisor', { must_change_password: false });
  await outbox.flushQueue();

  expect(requestCountBeforeChange).toBe(0);
  expect(requests).toHaveLength(1);
});
