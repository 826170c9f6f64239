import { screen } from '../screenEntry';

export const agreementScreens = [
  screen('Work', 'Work', ['radiologist'], () => import('./WorkScreen')),
  screen('Agreements', 'Agreements', ['facility'], () => import('./AgreementsScreen')),
  screen('Agreement', 'Agreement', ['radiologist', 'facility'], () => import('./AgreementScreen')),
];
