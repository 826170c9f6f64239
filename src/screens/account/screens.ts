import { roles } from '@/types/vocabulary';
import { screen } from '../screenEntry';

export const accountScreens = [
  screen('Account', 'Account', roles, () => import('./AccountScreen')),
  screen('Profile', 'Profile', ['radiologist', 'facility'], () => import('./ProfileScreen')),
  screen('PayoutDetails', 'Bank details', ['radiologist'], () => import('./BankDetailsScreen')),
  screen('Passkeys', 'Passkeys', roles, () => import('./PasskeysScreen')),
  screen('Team', 'Team', ['facility'], () => import('./TeamScreen')),
  screen('DeleteAccount', 'Delete account', roles, () => import('./DeleteAccountScreen')),
];
