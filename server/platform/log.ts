import { pino, type DestinationStream, type Logger } from 'pino';

/** A failed query's own message and fields repeat its values, which may be private. */
function sourceOf(error: Error): Error & { code?: unknown } {
  return 'query' in error && error.cause instanceof Error ? error.cause : error;
}

/** Why something failed, without the input that parsers and PostgreSQL's data errors quote. */
export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return 'No cause was given.';
  const source = sourceOf(error);
  const quotesInput = source instanceof SyntaxError || /^22\w{3}$/.test(String(source.code));
  return quotesInput ? source.message.replace(/["'].*["']/s, '"…"') : source.message;
}

/** A stack starts with the message, whose own lines can look like frames. */
function framesOf({ stack = '', message }: Error): string | undefined {
  const start = stack.indexOf(message);
  if (start < 0) return undefined;
  return stack
    .slice(start + message.length)
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const source = sourceOf(error);
  return {
    type: source.constructor.name,
    message: causeOf(error),
    code: source.code,
    query: 'query' in error ? error.query : undefined,
    stack: framesOf(error),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
