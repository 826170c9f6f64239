import type { EventKind } from '../platform/events';
import type { AgreementRow } from './agreements';

/** Announced with the agreement's posting locked, and its opening already returned. */
export const agreementCancelled: EventKind<AgreementRow> = { name: 'agreement cancelled' };
