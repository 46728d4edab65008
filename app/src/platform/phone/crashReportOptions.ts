import type { ErrorEvent, ReactNativeOptions } from '@sentry/react-native'

/**
 * Builds a report from the few fields that cannot describe a rider. An error's message is not one
 * of them: it can quote a URL, a reply or typed text.
 */
const anonymous = (event: ErrorEvent): ErrorEvent => ({
  contexts: {
    device: { model: event.contexts?.device?.model },
    os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version },
  },
  debug_meta: event.debug_meta,
  dist: event.dist,
  environment: event.environment,
  event_id: event.event_id,
  exception: {
    values: event.exception?.values?.map(({ mechanism, stacktrace, type }) => ({
      mechanism: mechanism && { handled: mechanism.handled, type: mechanism.type },
      stacktrace,
      type,
    })),
  },
  level: event.level,
  platform: event.platform,
  release: event.release,
  sdk: event.sdk,
  timestamp: event.timestamp,
  type: event.type,
  // The SDK's random installation id. The app never sets a user.
  user: { id: event.user?.id },
})

export const crashReportOptions = {
  beforeSend: anonymous,
  enableAutoPerformanceTracing: false,
  enableAutoSessionTracking: false,
  enableCaptureFailedRequests: false,
  // This reaches the native SDKs too, whose breadcrumbs never pass through `beforeSend`.
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
} satisfies ReactNativeOptions
