import {
  CoreConfiguration,
  DdRum,
  DdSdkReactNative,
  ErrorSource,
  type RumConfiguration,
  TrackingConsent,
} from '@datadog/mobile-react-native';
import { type Monitor, type RumSettings, type Site, SITES } from '@stockbook/monitoring/monitor';
import { describeError } from '@stockbook/monitoring/scrub';

const IS_CRASH = '_dd.error.is_crash';

const scrubError: RumConfiguration['errorEventMapper'] = (event) => {
  if (event.source === ErrorSource.CUSTOM) return event;
  if (event.source !== ErrorSource.SOURCE) return null;
  const name = /^\w+(?=:)/.exec(event.stacktrace)?.[0];
  const uncaught = Object.assign(new Error(event.message), { name, stack: event.stacktrace });
  const { message, stack = '' } = describeError(uncaught);
  const context = { [IS_CRASH]: (event.context as Record<string, unknown>)[IS_CRASH] };
  return { ...event, message, stacktrace: stack, context };
};

export async function startRum(service: string, settings: RumSettings): Promise<Monitor> {
  const { clientToken, applicationId, site, env = 'production' } = settings;
  await DdSdkReactNative.initialize(
    new CoreConfiguration(clientToken, env, TrackingConsent.GRANTED, {
      service,
      site: SITES[site as Site],
      rumConfiguration: {
        applicationId,
        trackErrors: true,
        errorEventMapper: scrubError,
        // None of these can be scrubbed: a tap's label, an address, a native crash's message.
        trackInteractions: false,
        trackResources: false,
        nativeCrashReportEnabled: false,
        telemetrySampleRate: 0,
      },
    }),
  );
  return {
    showView: (pattern) => void DdRum.startView(pattern, pattern),
    reportError(error) {
      const { message, stack = '' } = describeError(error);
      void DdRum.addError(message, ErrorSource.CUSTOM, stack);
    },
  };
}
