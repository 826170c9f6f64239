import { screen } from '../screenEntry';

export const billingScreens = [
  screen('Billing', 'Billing', ['facility', 'operator'], () => import('./BillingScreen')),
];
