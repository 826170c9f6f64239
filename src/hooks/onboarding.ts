import { userStorage } from '@/helpers/device/userStorage';

/** Where the device keeps an onboarding that is half done. Bank details are never among it. */
export const onboardingNames = {
  side: 'onboarding side',
  radiologist: 'onboarding/radiologist',
  facility: 'onboarding/facility',
};

/** For when the user has joined, by either form, by an invitation or on another device. */
export async function forgetOnboarding(userId: string): Promise<void> {
  await Promise.allSettled(Object.values(onboardingNames).map(userStorage(userId).remove));
}
