/** Copies the link in a browser that has no share sheet, as most desktop browsers do not. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ title, url }).catch((error: DOMException) => {
    // AbortError means that the user closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
