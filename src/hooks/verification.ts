import { saveExport } from '@/helpers/client/transferFiles';
import { packetZipName } from '@/helpers/wording/packets';
import type { Outcome } from '@/types/remote';
import { reopeningRoutes } from '@/types/reopening';
import { packetRoutes, queueRoutes } from '@/types/verification';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

const packetAndItsUses = ['packet', 'account', 'feed'] as const;

export const useOwnPacket = defineRead(packetRoutes.read, ['packet']);
export const useSubmitDocument = defineWrite(packetRoutes.submit, packetAndItsUses);
export const useAddLicence = defineWrite(packetRoutes.addLicence, packetAndItsUses);
export const useRemoveLicence = defineWrite(packetRoutes.removeLicence, packetAndItsUses);
export const useRecheckNpi = defineWrite(packetRoutes.recheckNpi, packetAndItsUses);
export const usePreviewProfile = defineWrite(reopeningRoutes.previewProfile, []);
export const useIdentityShares = defineRead(packetRoutes.listShares, ['packet', 'agreements']);
export const useSetIdentityShare = defineWrite(packetRoutes.setShare, ['packet']);

export const useApplicantPacket = defineRead(packetRoutes.readApplicant, ['applications']);

export const useQueue = defineList(queueRoutes.list, ['queue']);
export const useExclusionList = defineRead(queueRoutes.readExclusionList, ['queue']);
export const useReview = defineRead(queueRoutes.read, ['queue']);
export const useApprove = defineWrite(queueRoutes.approve, ['queue']);
export const useReject = defineWrite(queueRoutes.reject, ['queue']);
export const useDecidedItems = defineList(reopeningRoutes.listDecided, ['queue']);
export const useReopen = defineWrite(reopeningRoutes.reopen, ['queue']);

export function savePacket(applicationId: string, fullName: string): Promise<Outcome<unknown>> {
  const { path, givesFile } = packetRoutes.downloadApplicant;
  return saveExport(
    { path: path.replace(':id', applicationId), givesFile },
    packetZipName(fullName),
  );
}
