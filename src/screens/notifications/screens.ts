import { roles } from '@/types/vocabulary';
import { screen } from '../screenEntry';

export const notificationScreens = [
  screen('Notifications', 'Notifications', roles, () => import('./NotificationsScreen')),
  screen('DemoOutbox', 'Demo outbox', roles, () => import('./DemoOutboxScreen')),
  screen('Deliveries', 'Mail, push and files', ['operator'], () => import('./DeliveriesScreen')),
];
