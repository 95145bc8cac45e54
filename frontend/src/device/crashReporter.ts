/** Reports unexpected errors. */

export interface CrashReporterAdapter {
  /** Never throws. Does nothing in a build without a Sentry DSN. */
  reportError: (error: unknown) => void;
}
