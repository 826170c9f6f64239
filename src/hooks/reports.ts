import { reportRoutes } from '@/types/reports';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useBlock = defineWrite(reportRoutes.block, ['conversations']);
export const useUnblock = defineWrite(reportRoutes.unblock, ['conversations']);
export const useFileReport = defineWrite(reportRoutes.file, []);

export const useReports = defineList(reportRoutes.list, ['queue']);
export const useReport = defineRead(reportRoutes.read, ['queue']);
export const useReportedMessages = defineList(reportRoutes.listMessages, []);
export const useDecideReport = defineWrite(reportRoutes.decide, ['queue']);
