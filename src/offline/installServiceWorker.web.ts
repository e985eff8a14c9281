/** The first screen's requests go before the service worker downloads the lazy chunks. */
const INSTALL_DELAY_MS = 2_000;

/** Installs the service worker that workbox-config.js builds, so that the app starts offline. */
export function installServiceWorker(): void {
  setTimeout(() => {
    // Without it, as under Expo's development server or in a private window, the app works online.
    navigator.serviceWorker?.register('/app/sw.js').catch(() => undefined);
  }, INSTALL_DELAY_MS);
}
