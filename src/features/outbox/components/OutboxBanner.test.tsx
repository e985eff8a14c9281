import { fireEvent, screen } from '@testing-library/react-native';

import { enqueueUpdate } from '@/offline';
import { outbox } from '@/offline/outbox/appOutbox';
import { BRIDGE, buildUpdateValues } from '@/offline/testing/fixtures';
import { resetOutbox } from '@/offline/testing/resetOutbox';
import { endSession } from '@/session/sessionStore';
import { getCurrentRoute, renderScreen } from '@/testing/render';
import { signInAs } from '@/testing/session';
import { stubApiFailure } from '@/testing/stubApi';

import { OutboxBanner } from './OutboxBanner';

beforeEach(async () => {
  await resetOutbox();
  signInAs('supervisor');
  await enqueueUpdate(BRIDGE, buildUpdateValues(45), []);
});

test('a queued item shows no banner', () => {
  renderScreen(<OutboxBanner />);

  expect(screen.queryByRole('button')).toBeNull();
});

test('a refused item shows a banner that opens the outbox', async () => {
  stubApiFailure('post', '/projects/{project_id}/updates', { status: 403 });
  await outbox.flushQueue();
  renderScreen(<OutboxBanner />);

  fireEvent.press(screen.getByText('1 item was not sent'));

  expect(getCurrentRoute().name).toBe('Outbox');
});

test('unsent items ask a signed-out user to sign in', () => {
  endSession();

  renderScreen(<OutboxBanner />);

  expect(screen.getByText('Unsent items are waiting for sign-in')).toBeVisible();
});
