import * as Sentry from "@sentry/react-native";

/**
 * Keeps what locates a fault: exception types, stack frames, release, system and device model.
 * Exception messages are dropped, because a library's message can quote any value that it was given.
 */
export function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os, device, app } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
      app: { app_version: app?.app_version },
    },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
          frames: stacktrace?.frames?.map((frame) => ({ ...frame, vars: undefined })),
        },
      })),
    },
  };
}

/** Starts Sentry when `dsn` is set, and returns the function that reports a handled error. */
export function startCrashReporting(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return (error) => console.error(error);

  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    sendDefaultPii: false,
    // Native crashes skip beforeSend, so nothing may be collected for them: breadcrumbs hold URLs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
  return (error) => void Sentry.captureException(error);
}
