import { bookRoutes } from '@/types/books';
import { lookUpRoutes } from '@/types/lookUp';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';

export const useBillingTotals = defineRead(bookRoutes.totals, ['billing']);
export const useUninvoicedWork = defineRead(bookRoutes.uninvoiced, ['billing', 'timesheets']);
export const useBooks = defineRead(bookRoutes.read, ['billing']);
export const useFoundPeople = defineList(lookUpRoutes.people, ['billing']);
export const useFoundFacilities = defineList(lookUpRoutes.facilities, ['billing']);
export const useFoundAgreements = defineList(lookUpRoutes.agreements, ['agreements']);
