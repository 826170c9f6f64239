import { homeScreen, screen } from '../screenEntry';
import FeedScreen from './FeedScreen';

export const feedScreens = [
  homeScreen('Feed', 'Jobs', ['radiologist'], FeedScreen),
  screen('Job', 'Job', ['radiologist'], () => import('./JobScreen')),
  screen('SavedJobs', 'Saved jobs', ['radiologist'], () => import('./SavedJobsScreen')),
  screen('NewJobs', 'New jobs', ['radiologist'], () => import('./NewJobsScreen')),
];
