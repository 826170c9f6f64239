import type { ScreenEntry } from '../screenEntry';

export const moderationScreens: ScreenEntry[] = [];
