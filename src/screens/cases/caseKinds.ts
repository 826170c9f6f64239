/** The operator's screens that the Cases tab leads to, and whose counts its badge adds up. */
export const caseKinds = [
  {
    name: 'Reports',
    icon: 'flag',
    title: 'Reports',
    detail: 'Conversations that one side reported',
  },
  {
    name: 'OverdueTimesheets',
    icon: 'clock',
    title: 'Overdue timesheets',
    detail: 'Unsettled 30 days after their month ended',
  },
  {
    name: 'Claims',
    icon: 'shield',
    title: 'Guarantee claims',
    detail: 'Hires who left within 90 days',
  },
  {
    name: 'CancelledPlacements',
    icon: 'x-circle',
    title: 'Cancelled placements',
    detail: 'Invoices to void or credit',
  },
  {
    name: 'Refunds',
    icon: 'corner-up-left',
    title: 'Refunds',
    detail: 'Money to send back to facilities',
  },
  {
    name: 'Deliveries',
    icon: 'mail',
    title: 'Mail, push and files',
    detail: 'Faults in sending or storing, and invoices that bounced',
  },
  {
    name: 'FailedJobs',
    icon: 'refresh-cw',
    title: 'Failed tasks',
    detail: 'PDFs, mail and checks that ran out of tries',
  },
  {
    name: 'Moderation',
    icon: 'slash',
    title: 'Postings and facilities',
    detail: 'Take down a posting, or suspend a facility',
  },
] as const;
