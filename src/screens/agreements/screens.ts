import type { ScreenEntry } from '../screenEntry';

export const agreementScreens: ScreenEntry[] = [];
