import { datadogRum, type RumEvent } from '@datadog/browser-rum';
import type { Monitor, RumSettings } from './monitor';
import { describeError, type ErrorDescription, scrubAddress } from './scrub';

export function startRum(service: string, settings: RumSettings): Monitor {
  datadogRum.init({
    ...settings,
    service,
    trackViewsManually: true,
    // A click is named by the text that was clicked.
    trackUserInteractions: false,
    // A long task names the address of the page that it ran in.
    trackLongTasks: false,
    trackAnonymousUser: false,
    sessionReplaySampleRate: 0,
    // The SDK's reports on itself do not pass through beforeSend.
    telemetrySampleRate: 0,
    defaultPrivacyLevel: 'mask',
    beforeSend: scrubEvent,
  });
  return {
    showView: (name) => datadogRum.startView({ name }),
    reportError: (error) => datadogRum.addError(asError(describeError(error))),
  };
}

function asError({ kind, message, stack = '', cause }: ErrorDescription): Error {
  return Object.assign(new Error(message, cause && { cause: asError(cause) }), {
    name: kind,
    stack: `${kind}: ${message}\n${stack}`,
  });
}

function scrubEvent(event: RumEvent): boolean {
  event.view.url = location.origin + (event.view.name ?? '');
  event.view.referrer = '';
  event.context = {};
  switch (event.type) {
    case 'view': {
      const largestPaint = event.view.performance?.lcp;
      if (largestPaint?.resource_url) {
        largestPaint.resource_url = scrubAddress(largestPaint.resource_url);
      }
      return true;
    }
    case 'resource':
      event.resource.url = scrubAddress(event.resource.url);
      return true;
    case 'error':
      event.error.handling_stack = '';
      // The SDK also collects errors itself, with causes that it does not let us change.
      return event.error.source === 'custom';
    default:
      return false;
  }
}
