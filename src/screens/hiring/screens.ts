import { screen } from '../screenEntry';

export const hiringScreens = [
  screen('Applications', 'My applications', ['radiologist'], () => import('./ApplicationsScreen')),
  screen('Application', 'Application', ['radiologist'], () => import('./OwnApplicationScreen')),
  screen('Applicants', 'Applicants', ['facility'], () => import('./ApplicantsScreen')),
  screen('Application', 'Applicant', ['facility'], () => import('./ApplicantScreen')),
  screen('SendOffer', 'Send offer', ['facility'], () => import('./SendOfferScreen')),
];
