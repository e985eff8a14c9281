import type { Page } from '@playwright/test';

import type { Project, Session, TestApi } from './api';

export function postComment(api: TestApi, project: Project, session: Session, body: string) {
  return api.send<{ id: string }>('POST', `/projects/${project.id}/comments`, {
    session,
    data: { body },
  });
}

export async function openComments(page: Page, project: Project): Promise<void> {
  await page.goto(`/app/projects/${project.id}?tab=comments`);
}

/** Presses a provider's button on the sign-in screen, and returns the provider's popup. */
export async function openProviderPopup(page: Page, provider: string): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  return popup;
}

export async function signInThroughPopup(page: Page, provider: string, name: string) {
  const popup = await openProviderPopup(page, provider);
  await popup.getByLabel('Name').fill(name);
  await popup.getByRole('button', { name: 'Continue' }).click();
}
