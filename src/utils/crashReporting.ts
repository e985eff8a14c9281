import { captureException, init } from '@sentry/react-native';

import { crashReportingOptions } from './crashReportingOptions';

export function initializeCrashReporting(): void {
  if (crashReportingOptions.dsn) init(crashReportingOptions);
}

export function reportCrash(error: unknown): void {
  captureException(error);
}
