import { crashReportingOptions } from './crashReportingOptions';

let sentryPromise: Promise<typeof import('@sentry/react-native')> | undefined;

async function loadSentry() {
  const sentry = await import('@sentry/react-native');
  // The listeners below already report unhandled errors.
  sentry.init({
    ...crashReportingOptions,
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'GlobalHandlers'),
  });
  return sentry;
}

export function initializeCrashReporting(): void {
  window.addEventListener('error', (event) => reportCrash(event.error));
  window.addEventListener('unhandledrejection', (event) => reportCrash(event.reason));
}

/** Sentry is large, so the browser downloads it at the first crash. */
export function reportCrash(error: unknown): void {
  if (!crashReportingOptions.dsn) return;
  sentryPromise ??= loadSentry();
  sentryPromise.then(
    (sentry) => sentry.captureException(error),
    // Offline: drop this event, and retry the download at the next one.
    () => (sentryPromise = undefined),
  );
}
