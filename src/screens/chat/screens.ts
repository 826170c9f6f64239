import { screen } from '../screenEntry';

const roles = ['facility', 'radiologist'] as const;

export const chatScreens = [
  screen('Conversations', 'Conversations', roles, () => import('./ConversationsScreen')),
  screen('Conversation', 'Conversation', roles, () => import('./ConversationScreen')),
];
