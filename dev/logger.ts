import { type Logger, pino, stdSerializers } from 'pino';

/** Shows faults alone, with the messages that the production log leaves out. */
export function createDevLogger(): Logger {
  return pino({ level: 'error', base: null, serializers: { error: stdSerializers.err } });
}
