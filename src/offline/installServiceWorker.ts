/** A phone carries its bundle, so it starts offline with no service worker. */
export function installServiceWorker(): void {}
