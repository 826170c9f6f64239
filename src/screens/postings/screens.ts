import { screen } from '../screenEntry';

export const postingScreens = [
  screen('Postings', 'My postings', ['facility'], () => import('./PostingsScreen')),
  screen('PostJob', 'Post a job', ['facility'], () => import('./PostJobScreen')),
  screen('Posting', 'Posting', ['facility'], () => import('./PostingScreen')),
  screen('EditPosting', 'Edit posting', ['facility'], () => import('./EditPostingScreen')),
  screen(
    'ImportSchedule',
    'Import a schedule',
    ['facility'],
    () => import('./import/ImportScreen'),
  ),
  screen('Coverage', 'Coverage', ['facility'], () => import('./coverage/CoverageScreen')),
];
