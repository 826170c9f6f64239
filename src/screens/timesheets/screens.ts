import type { ScreenEntry } from '../screenEntry';

export const timesheetScreens: ScreenEntry[] = [];
