import { screen } from '../screenEntry';

export const postingScreens = [
  screen('Postings', 'My postings', ['facility'], () => import('./PostingsScreen')),
  screen('PostJob', 'Post a job', ['facility'], () => import('./PostJobScreen')),
  screen('EditPosting', 'Edit posting', ['facility'], () => import('./EditPostingScreen')),
];
