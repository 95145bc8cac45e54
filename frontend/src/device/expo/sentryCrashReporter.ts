/** `CrashReporterAdapter` on Sentry. Reports hold stack traces and device facts, and no personal data. */
import * as Sentry from '@sentry/react-native';

import type { CrashReporterAdapter } from '../crashReporter';

const SENSITIVE_PATTERNS = [
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g, // Google ID tokens
  /[\da-f-]{36}\.[\w-]{43}/g, // Session tokens
  /\b[\da-f]{64}\b/g, // Email link tokens
  /[^\s@"']+@[^\s@"']+/g, // Email addresses
  /\+\d[\d ()-]{5,}\d/g, // Phone numbers
  /[?#]\w+=\S+/g, // URL parameters
];

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );
}

function redactEvent({
  user,
  request,
  extra,
  breadcrumbs,
  ...event
}: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= redactText(exception.value);
  }
  return event;
}

export function createSentryCrashReporter(dsn: string | undefined): CrashReporterAdapter {
  if (!dsn) return { reportError: () => undefined };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and the labels of tapped controls, and native crashes skip beforeSend.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
