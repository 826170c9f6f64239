import { roles } from '@/types/vocabulary';
import { screen } from '../screenEntry';

export const fileScreens = [screen('File', 'File', roles, () => import('./FileScreen'))];
