import { hostname } from 'node:os';
import { describeError } from '@stockbook/monitoring/scrub';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

export interface LogSettings {
  level: LevelWithSilent;
  /** Datadog's `env` and `version` tags. */
  env?: string;
  version?: string;
}

/** One JSON object a line, under the names that Datadog reads without a pipeline. */
export function createLogger(
  { level, env, version }: LogSettings,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      base: { service: 'stockbook-server', ddsource: 'nodejs', host: hostname(), env, version },
      messageKey: 'message',
      errorKey: 'error',
      timestamp: () => `,"timestamp":"${new Date().toISOString()}"`,
      formatters: { level: (status) => ({ status }) },
      serializers: { error: describeError, err: describeError },
      hooks: {
        // Given no message, pino would use the error's own.
        logMethod(args, write) {
          if (args.length === 1 && typeof args[0] === 'object') write.call(this, args[0], 'Failed');
          else write.apply(this, args);
        },
      },
    },
    destination,
  );
}
