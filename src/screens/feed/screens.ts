import { screen } from '../screenEntry';

export const feedScreens = [
  screen('Feed', 'Jobs', ['radiologist'], () => import('./FeedScreen')),
  screen('Job', 'Job', ['radiologist'], () => import('./JobScreen')),
  screen('SavedJobs', 'Saved jobs', ['radiologist'], () => import('./SavedJobsScreen')),
];
