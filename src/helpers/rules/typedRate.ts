import type { RateKind, RateUnit } from '@/types/vocabulary';
import { unitNames } from '../format/money';
import { parseRate } from './parseRate';
import { unitOf } from './pay';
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

/** What people add to an other rate, which its field already says: "+$2 stat", "$450 an extra hour". */
const qualifiers =
  /^\s*\+|\b(on top|more|extra|(for |per )?stat|(on )?(weekends?|holidays?|call(-? ?back)?))\b/gi;

export function readOtherRate(text: string, kind: RateKind, mainUnit: RateUnit): TypedRate {
  const bare = readTypedRate(text.replace(qualifiers, ''), unitOf(kind, mainUnit));
  return bare.cents ? bare : readTypedRate(text, unitOf(kind, mainUnit));
}
