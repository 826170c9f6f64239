/** The steps of a hire that show in line in its conversation. */
export const hiringSteps = [
  'applied',
  'applicationWithdrawn',
  'applicantDeclined',
  'offerSent',
  'offerRevised',
  'offerWithdrawn',
  'offerExpired',
  'offerAccepted',
  'offerDeclined',
  'facilitySigned',
  'radiologistSigned',
  'agreementCancelled',
  'agreementEnded',
] as const;
export type HiringStep = (typeof hiringSteps)[number];
