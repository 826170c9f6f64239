import { stateCodes, states, type State } from '@/types/states';

export const stateNames = Object.fromEntries(
  stateCodes.map((code) => [code, states[code].name]),
) as Record<State, string>;
