import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

/** Keeps the properties that identify an error. Database errors also carry row values. */
function serializeError(error: Error & { code?: string }): object {
  return { name: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
