import type { AgreementStatus, AgreementSummary } from '@/types/agreements';
import type { Side } from '@/types/vocabulary';
import type { Transitions } from './transitions';

export const agreementTransitions = {
  sign: { from: ['awaitingSignatures'], to: 'signed' },
  cancel: { from: ['awaitingSignatures'], to: 'cancelled' },
  end: { from: ['signed'], to: 'ended' },
} as const satisfies Transitions<AgreementStatus>;

export function otherSide(side: Side): Side {
  return side === 'facility' ? 'radiologist' : 'facility';
}

type Signatures = Pick<AgreementSummary, 'status' | 'facilitySignedAt' | 'radiologistSignedAt'>;

export function awaitsSignatureOf(agreement: Signatures, side: Side): boolean {
  return agreement.status === 'awaitingSignatures' && agreement[`${side}SignedAt`] === null;
}

export function wasSigned({ status }: Pick<AgreementSummary, 'status'>): boolean {
  return status === 'signed' || status === 'ended';
}

export function hasTimesheet(agreement: Pick<AgreementSummary, 'status' | 'type'>): boolean {
  return agreement.type !== 'permanent' && wasSigned(agreement);
}
