import type { ScreenEntry } from '../screenEntry';

export const payoutScreens: ScreenEntry[] = [];
