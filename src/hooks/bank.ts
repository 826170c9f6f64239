import { bankRoutes } from '@/types/bank';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useBankSummary = defineRead(bankRoutes.summary, ['billing']);
export const useUnsentPayouts = defineList(bankRoutes.listUnsent, ['billing']);
export const useBankFiles = defineList(bankRoutes.listFiles, ['billing']);
export const useMakeBankFile = defineWrite(bankRoutes.makeFile, ['billing']);
export const useDownloadBankFile = defineWrite(bankRoutes.download, ['billing']);
export const useVoidBankFile = defineWrite(bankRoutes.voidFile, ['billing']);
export const useImportReturns = defineWrite(bankRoutes.importReturns, ['billing']);
export const useSetPayeeDetails = defineWrite(bankRoutes.setPayeeDetails, ['billing']);
export const useMarkSent = defineWrite(bankRoutes.markSent, ['billing']);
export const useUnmarkSent = defineWrite(bankRoutes.unmarkSent, ['billing']);
export const useFinishRestoreCheck = defineWrite(bankRoutes.finishRestoreCheck, ['billing']);
