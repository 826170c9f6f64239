import { screen } from '../screenEntry';

export const reportScreens = [
  screen('Reports', 'Reports', ['operator'], () => import('./ReportsScreen')),
  screen('Report', 'Report', ['operator'], () => import('./ReportScreen')),
];
