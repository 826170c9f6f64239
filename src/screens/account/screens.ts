import { roles } from '@/types/vocabulary';
import { screen } from '../screenEntry';

export const accountScreens = [
  screen('Account', 'Account', roles, () => import('./AccountScreen')),
];
