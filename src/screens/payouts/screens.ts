import { screen } from '../screenEntry';

export const payoutScreens = [
  screen('Payouts', 'Payouts', ['radiologist'], () => import('./PayoutsScreen')),
  screen('Bank', 'Bank', ['operator'], () => import('./BankScreen')),
  screen('BankFile', 'Bank file', ['operator'], () => import('./BankFileScreen')),
  screen('PaidAs', 'Paid as', ['radiologist'], () => import('./PaidAsScreen')),
  screen('YearlyTotals', 'Yearly totals', ['operator'], () => import('./YearlyTotalsScreen')),
];
