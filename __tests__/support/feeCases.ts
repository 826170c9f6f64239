import { readFileSync } from 'node:fs';
import { plusDays } from '@/helpers/calendar/days';
import { jobsByType } from './hiring';

export const feeCases: {
  rateCents: number;
  rateUnit: 'hour' | 'read' | 'shift' | 'salary';
  quantity: number;
  feeLineCents: number;
  workCents: number;
  feeCents: number;
}[] = JSON.parse(readFileSync('__tests__/cases/fees.json', 'utf8')).cases;

const types = { hour: 'locum', read: 'perRead', shift: 'partTime', salary: 'permanent' };

/** A job at a case's rate, for ten days that should lie within one month. */
export function jobAt({ rateCents, rateUnit }, startOn: string) {
  const endOn = rateUnit === 'salary' ? null : plusDays(startOn, 9);
  return { ...jobsByType[types[rateUnit]], rateCents, startOn, endOn };
}
