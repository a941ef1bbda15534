import { hostname } from 'node:os';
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

/**
 * Errors quote their input: PostgreSQL a value, SMTP an address, JSON.parse the text. So the log
 * gets an error's kind, codes and place in the source, and never its message.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  const { code, table, column, constraint, responseCode, statusCode } = error as Error &
    Record<string, string | number | undefined>;
  const kind = error.constructor.name;
  return {
    kind,
    message: [kind, code, table, column, constraint, responseCode, statusCode]
      .filter(Boolean)
      .join(' '),
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ {4}at .*$/gm)
      ?.join('\n'),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}
