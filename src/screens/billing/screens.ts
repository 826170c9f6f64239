import { screen } from '../screenEntry';

export const billingScreens = [
  screen('Billing', 'Billing', ['facility', 'operator'], () => import('./BillingScreen')),
  screen('Invoice', 'Invoice', ['facility', 'operator'], () => import('./InvoiceScreen')),
  screen('ReissueInvoice', 'Void and reissue', ['operator'], () => import('./ReissueScreen')),
  screen('Uninvoiced', 'Not yet invoiced', ['facility'], () => import('./UninvoicedScreen')),
  screen('Refunds', 'Refunds', ['operator'], () => import('./RefundsScreen')),
  screen('Books', 'Books', ['operator'], () => import('./BooksScreen')),
  screen('LookUp', 'Look up', ['operator'], () => import('./LookUpScreen')),
  screen('AgreementsOf', 'Agreements', ['operator'], () => import('./AgreementsOfScreen')),
  screen('InvoicesOf', 'Invoices', ['operator'], () => import('./InvoicesOfScreen')),
  screen(
    'CancelledPlacements',
    'Cancelled placements',
    ['operator'],
    () => import('./CancelledPlacementsScreen'),
  ),
];
