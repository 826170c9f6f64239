/** What a notification is about. `account` covers security and money, and cannot be turned off. */
export const topics = [
  'applicants',
  'messages',
  'offers',
  'agreements',
  'timesheets',
  'verification',
  'jobAlerts',
  'account',
] as const;
export type Topic = (typeof topics)[number];
