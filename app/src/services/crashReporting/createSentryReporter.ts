import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../../global/AppDependencies';
import { scrubEvent } from './scrubEvent';

/** Without `dsn`, the SDK is not started and errors are dropped. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (dsn === undefined) return { reportError: () => undefined };
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console output and URLs. Native crash reports bypass `beforeSend`, and the
    // native SDKs honor this limit.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
