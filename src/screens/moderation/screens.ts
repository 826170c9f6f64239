import { screen } from '../screenEntry';

export const moderationScreens = [
  screen('Moderation', 'Moderation', ['operator'], () => import('./ModerationScreen')),
];
