import type { BrowserContext } from '@playwright/test';

/**
 * Writes the state of one of the app's persisted stores. An init script would write it again on
 * each reload, and so undo a sign-out.
 */
export async function writeStoreState(
  context: BrowserContext,
  key: 'tilik.session' | 'tilik.preferences',
  state: object,
): Promise<void> {
  const blankPage = await context.newPage();
  await blankPage.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await blankPage.goto('/blank');
  await blankPage.evaluate((item) => localStorage.setItem(item.key, item.value), {
    key,
    value: JSON.stringify({ state, version: 0 }),
  });
  await blankPage.close();
}
