import type { ScreenEntry } from '../screenEntry';

export const chatScreens: ScreenEntry[] = [];
