import type { RateUnit } from '@/types/vocabulary';
import { unitNames } from '../format/money';
import { parseRate } from './parseRate';
import { rateProblem } from './rates';

export type TypedRate =
  | { cents: number; problem?: undefined }
  | { cents?: undefined; problem: string };

/** Reads a rate field whose unit is already chosen. A different typed unit is never overruled. */
export function readTypedRate(text: string, unit: RateUnit): TypedRate {
  const parsed = parseRate(text);
  if ('problem' in parsed) return parsed;
  const problem =
    parsed.unit && parsed.unit !== unit
      ? `That is a rate per ${unitNames[parsed.unit]}, and this job pays per ${unitNames[unit]}.`
      : rateProblem(parsed.cents, unit);
  return problem ? { problem } : { cents: parsed.cents };
}
