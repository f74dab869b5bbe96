import * as Sentry from '@sentry/react-native';

/** Drops the parts of `event` that can quote a request, a record or an address. */
function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: undefined,
  }));
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    exception: { values },
  };
}

/** Starts Sentry if `dsn` is set, and returns the function that reports a caught error. */
export function startCrashReports(
  dsn: string | undefined
): (error: unknown) => void {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeSend: removePersonalData,
    });
  }
  return (error) => Sentry.captureException(error);
}
