import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { Client } from '../support/client';
import { launchApp, runDemoServer, signOut, tap, tapLink } from '../support/nativeApp';

jest.mock('@/screens/feed/SavedJobsScreen', () => ({
  __esModule: true,
  default() {
    throw new Error('Made up');
  },
}));

runDemoServer();

const url = () => process.env.EXPO_PUBLIC_SERVER_URL!;
const heading = (name: string) => screen.findByRole('heading', { name });

/** A phone gives the same launch link for as long as the app runs. */
function launchAt(address: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url() + address);
  launchApp();
}

async function expectHome(tab: RegExp) {
  await screen.findByRole('link', { name: tab, selected: true });
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
}

test('the launch link opens for the first user only, and one tapped at sign-in waits', async () => {
  launchAt('/account/notifications');
  await tap(/Example Valley Imaging/);
  await heading('Notifications');
  await tap('Back');
  await signOut();
  await tap(/Dana Testwell/);
  await expectHome(/^Jobs/);

  await signOut();
  await screen.findByLabelText('E-mail');
  const [job] = await (await Client.signIn(url(), 'radiologist@example.com')).all('/feed');
  await tapLink(`/public/jobs/${job.id}`);
  await tap(/Dana Testwell/);
  await heading(job.title);
  await tapLink('/verification');
  await heading('Verification');
});

test('a link that crashes its screen is not opened by "Start again"', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  launchAt('/saved');
  await tap('Start again');
  logged.mockRestore();
  await expectHome(/^Jobs/);
});

test('a link that finds the sign-in ended opens after signing in again', async () => {
  await new Client(url(), (await getItemAsync('session-token'))!).post('/auth/sign-out');
  launchAt('/verification');
  await screen.findByText(/^Your sign-in has ended/);
  await tap(/Dana Testwell/);
  await heading('Verification');
  expect(await screen.findByTestId('packet summary')).toHaveTextContent(/7 of 7/);
});
