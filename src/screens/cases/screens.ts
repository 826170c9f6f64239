import { screen } from '../screenEntry';

export const caseScreens = [
  screen('Cases', 'Cases', ['operator'], () => import('./CasesScreen')),
  screen('FailedJobs', 'Failed tasks', ['operator'], () => import('./FailedJobsScreen')),
];
