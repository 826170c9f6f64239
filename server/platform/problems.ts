import type { FieldError } from '@/types/contract';

/** A refusal whose message a person can act on. Throwing one rolls the write back. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly errors?: FieldError[],
  ) {
    super(detail);
  }
}

/** Stops a command with a message in place of a stack trace. */
export class StartupError extends Error {}

export function invalid(errors: FieldError[]): Problem {
  const shown = errors.slice(0, 20);
  return new Problem(
    400,
    shown.map(({ field, message }) => `${field}: ${message}`).join(' '),
    shown,
  );
}

export function requireValid(errors: FieldError[]): void {
  if (errors.length > 0) throw invalid(errors);
}

export function notSignedIn(): Problem {
  return new Problem(401, 'Sign in to continue.');
}

export function refused(detail: string, errors?: FieldError[]): Problem {
  return new Problem(403, detail, errors);
}

/** Also for what belongs to someone else, so that an id reveals nothing. */
export function absent(what: string): Problem {
  return new Problem(404, `That ${what} does not exist, or is not yours to see.`);
}

export function found<Row>(rows: readonly Row[], what: string): Row {
  const [row] = rows;
  if (row === undefined) throw absent(what);
  return row;
}

export function changedMeanwhile(detail: string): Problem {
  return new Problem(409, detail);
}
