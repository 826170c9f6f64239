import { screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { launchApp, runDemoServer, tap, type } from '../support/nativeApp';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_WEAK: 2 },
  getEnrolledLevelAsync: async () => 2,
  authenticateAsync: jest.fn(),
}));

runDemoServer();

test('nothing is signed until the phone has confirmed who holds it', async () => {
  launchApp();
  await tap(/Dana Testwell/);
  await tap(/^Applications/, 'link');
  await tap(/Sample Teleradiology Group/);
  await tap('Accept offer');
  await tap('Accept');
  await tap('Sign agreement');
  await type('Your full name', 'Dana Testwell');

  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await tap('Agree and sign');
  await screen.findByText(/^Nothing was signed/);
  expect(screen.getAllByText('Not signed')).toHaveLength(2);

  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true });
  await tap('Agree and sign');
  await screen.findByText(/^Signed by Dana Testwell on/);
});
