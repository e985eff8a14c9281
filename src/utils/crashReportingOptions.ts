import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

/** Query strings hold coordinates, search text and file signatures. */
function removeQueryString(url: string): string {
  return url.replace(/[?#].*/s, '');
}

function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  if (breadcrumb.type !== 'http') return null;
  const { method, status_code, url } = breadcrumb.data ?? {};
  return { ...breadcrumb, data: { method, status_code, url: removeQueryString(String(url)) } };
}

function scrubEvent(event: ErrorEvent): ErrorEvent {
  const url = event.request?.url;
  return { ...event, request: url ? { url: removeQueryString(url) } : undefined };
}

/** Sentry receives crashes and unhandled errors only: no sessions, traces or personal data. */
export const crashReportingOptions = {
  dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  sendDefaultPii: false,
  sendClientReports: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableAppHangTracking: false,
  beforeBreadcrumb: scrubBreadcrumb,
  beforeSend: scrubEvent,
};
