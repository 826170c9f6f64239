import type { RouteContract } from '@/types/contract';
import type { Instant } from '@/types/fields';

interface Session {
  userId: string;
  sessionId: string;
  signedInAt: Instant;
  /** The value of the route's `alongside` column. */
  alongside?: unknown;
}

export type FacilityMember = Session & { role: 'facility'; facilityId: string };
export type Radiologist = Session & { role: 'radiologist'; facilityId: null };
export type Operator = Session & { role: 'operator'; facilityId: null };
type Newcomer = Session & { role: null; facilityId: null };

export type Actor = FacilityMember | Radiologist | Operator | Newcomer;
/** Either side of a hire. */
export type Party = FacilityMember | Radiologist;

export type ActorFor<Access extends RouteContract['access']> =
  Access extends readonly (infer Allowed)[]
    ? Extract<Actor, { role: Allowed }>
    : Access extends 'signedIn'
      ? Actor
      : null;
