import { screen } from '../screenEntry';

export const verificationScreens = [
  screen('Verification', 'Verification', ['radiologist'], () => import('./VerificationScreen')),
  screen('Packet', 'Packet', ['facility'], () => import('./PacketScreen')),
  screen('Queue', 'Queue', ['operator'], () => import('./QueueScreen')),
  screen('Review', 'Review', ['operator'], () => import('./ReviewScreen')),
];
