import { screen } from '../screenEntry';

export const timesheetScreens = [
  screen('Timesheets', 'Timesheets', ['facility'], () => import('./ToConfirmScreen')),
  screen('Timesheet', 'Timesheet', ['radiologist', 'facility'], () => import('./TimesheetScreen')),
  screen('LogMonth', 'Log a month', ['radiologist'], () => import('./LogMonthScreen')),
  screen('OverdueTimesheets', 'Overdue timesheets', ['operator'], () => import('./OverdueScreen')),
];
