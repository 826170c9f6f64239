import { pino, type DestinationStream, type Logger } from 'pino';

/** A failed query's own message and fields repeat its values, which may be private. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const source = 'query' in error && error.cause instanceof Error ? error.cause : error;
  return {
    type: source.constructor.name,
    message: source.message,
    code: 'code' in source ? source.code : undefined,
    query: 'query' in error ? error.query : undefined,
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
