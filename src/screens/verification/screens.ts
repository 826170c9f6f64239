import type { ScreenEntry } from '../screenEntry';

export const verificationScreens: ScreenEntry[] = [];
