import { screen } from '../screenEntry';

export const guaranteeScreens = [
  screen('Guarantee', 'Replacement guarantee', ['facility'], () => import('./GuaranteeScreen')),
  screen('Claims', 'Guarantee claims', ['operator'], () => import('./ClaimsScreen')),
];
