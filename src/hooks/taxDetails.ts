import { saveExport } from '@/helpers/client/transferFiles';
import type { Outcome } from '@/types/remote';
import { taxRoutes } from '@/types/taxDetails';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useTaxDetails = defineRead(taxRoutes.read, ['billing']);
export const useSetPaidAs = defineWrite(taxRoutes.setPaidAs, ['billing']);
export const useSetW9 = defineWrite(taxRoutes.setW9, ['billing']);
export const useYearlyTotals = defineList(taxRoutes.listTotals, ['billing']);

export function saveStatement(year: number): Promise<Outcome<unknown>> {
  return saveExport(taxRoutes.statement, `Statement ${year}.pdf`, { year });
}

export function saveYearlyTotals(year: number): Promise<Outcome<unknown>> {
  return saveExport(taxRoutes.totalsCsv, `Yearly totals ${year}.csv`, { year });
}
