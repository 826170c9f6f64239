interface Transition<Status extends string> {
  from: readonly Status[];
  to: Status;
}

/** A state machine as data: the server enforces it, and screens read it to choose buttons. */
export type Transitions<Status extends string> = Record<string, Transition<Status>>;

export function allows<Status extends string>(
  transition: Transition<Status>,
  status: Status,
): boolean {
  return transition.from.includes(status);
}
