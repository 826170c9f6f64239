import { timesheetRoutes } from '@/types/timesheets';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useEntries = defineList(timesheetRoutes.list, ['timesheets']);
export const useOpenEntries = defineList(timesheetRoutes.listOpen, ['timesheets']);
export const useMonthTotals = defineRead(timesheetRoutes.months, ['timesheets']);
export const useAddEntry = defineWrite(timesheetRoutes.add, ['timesheets']);
export const useCorrectEntry = defineWrite(timesheetRoutes.correct, ['timesheets']);
export const useDeleteEntry = defineWrite(timesheetRoutes.remove, ['timesheets']);
export const useDisputeEntry = defineWrite(timesheetRoutes.dispute, ['timesheets']);
export const useConfirmEntry = defineWrite(timesheetRoutes.confirm, ['timesheets', 'billing']);
export const useConfirmEntries = defineWrite(timesheetRoutes.confirmAll, ['timesheets', 'billing']);
export const useDecideEntry = defineWrite(timesheetRoutes.decide, ['timesheets', 'billing']);
