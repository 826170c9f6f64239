import type { ScreenEntry } from '../screenEntry';

export const guaranteeScreens: ScreenEntry[] = [];
