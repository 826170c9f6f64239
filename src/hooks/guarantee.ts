import { guaranteeRoutes } from '@/types/guarantee';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useGuarantee = defineRead(guaranteeRoutes.read, ['billing', 'agreements']);
export const useClaims = defineList(guaranteeRoutes.listClaims, ['billing']);
export const useOpenClaim = defineWrite(guaranteeRoutes.openClaim, ['billing']);
export const useAskForCredit = defineWrite(guaranteeRoutes.askForCredit, ['billing']);
export const useSettleClaim = defineWrite(guaranteeRoutes.settle, ['billing']);
