import { screen } from '../screenEntry';

export const billingScreens = [
  screen('Billing', 'Billing', ['facility', 'operator'], () => import('./BillingScreen')),
  screen('Invoice', 'Invoice', ['facility', 'operator'], () => import('./InvoiceScreen')),
  screen(
    'CancelledPlacements',
    'Cancelled placements',
    ['operator'],
    () => import('./CancelledPlacementsScreen'),
  ),
];
