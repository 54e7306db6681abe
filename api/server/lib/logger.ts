import { pino, type DestinationStream, type Logger } from 'pino';

// Driver errors carry row values in other properties, which must stay out of the log.
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
