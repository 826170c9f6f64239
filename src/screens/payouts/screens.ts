import { screen } from '../screenEntry';

export const payoutScreens = [
  screen('Payouts', 'Payouts', ['radiologist'], () => import('./PayoutsScreen')),
  screen('Bank', 'Bank', ['operator'], () => import('./BankScreen')),
];
