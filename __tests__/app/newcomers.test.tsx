import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { Client } from '../support/client';
import { dayFromNow, offerTo, postJob } from '../support/hiring';
import {
  launchApp,
  pressBack,
  runDemoServer,
  signOut,
  tap,
  tapLink,
  type,
} from '../support/nativeApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_WEAK: 2 },
  getEnrolledLevelAsync: async () => 0,
}));

let mockPhotoUri: string;
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: mockPhotoUri }) }));
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});

runDemoServer();

const url = () => process.env.EXPO_PUBLIC_SERVER_URL!;
const heading = (name: string) => screen.findByRole('heading', { name });
const asThePhone = async () => new Client(url(), (await getItemAsync('session-token'))!);

/** Every byte value follows its header, so that a file sent as text would not survive. */
const pdf = Buffer.from([...Buffer.from('%PDF-1.7\n'), ...Array(256).keys()]);

function putOnDevice(name: string, content: Buffer) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(content));
  return file.uri;
}

async function chooseFile(name: string, content: Buffer) {
  const assets = [{ uri: putOnDevice('picked', content), name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await tap('Choose a file');
  await screen.findByText(name);
}

const goBack = () => (Platform.OS === 'android' ? pressBack() : tap('Back'));

async function askForCode(email: string) {
  await type('E-mail', email);
  await tap('Send code');
  await screen.findByLabelText('Code');
}

test('a new facility posts a job with a file, which then opens', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  launchApp();
  await askForCode('mistyped@example.com');
  await goBack();
  // The demo vouches for no phone app.
  await screen.findByText('Or try a demo account');
  expect(screen.queryByText('Use a passkey')).toBeNull();
  await askForCode('lakeside@example.com');
  await type('Code', '000000');
  await tap(/^Facility/);
  await goBack();
  await heading('Welcome');
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  await tap(/^Facility/);
  await tap('Continue');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  await waitFor(() =>
    expect(announce.mock.calls.map(([said]) => said.split(': ')[0])).toEqual(
      expect.arrayContaining(['Facility name', 'City', 'State']),
    ),
  );
  await type('Facility name', 'Lakeside Sample Imaging');
  await type('City', 'Fresno');
  await tap(/^State:/);
  await tap('California', 'radio');
  await tap('Continue');

  await tap('Post a job');
  await type('Rate', '300');
  await tap(/^Dates:/);
  fireEvent.press(await screen.findByTestId('btn-next'));
  for (const date of ['15', '19']) await tap(date);
  await tap('Done');
  for (const choice of ['Neuro', 'MRI']) await tap(choice, 'checkbox');
  await tap(/^Description, file or link/);
  const name = 'Rôle "A" 100%.pdf';
  await chooseFile(name, pdf);
  await tap('Publish');
  await screen.findByText('Published');

  const facility = await asThePhone();
  const [{ id }] = await facility.all('/postings');
  const { rateCents, attachment } = await facility.get(`/postings/${id}`);
  expect({ rateCents, name: attachment.name }).toEqual({ rateCents: 30_000, name });
  expect(pdf.equals(await facility.get(`/files/${attachment.fileRef}`))).toBe(true);

  await tapLink(`/files/${attachment.fileRef}`);
  const viewer = await waitFor(() => screen.UNSAFE_getByType('Pdf' as any));
  const copy = new File(viewer.props.source.uri);
  expect(pdf.equals(copy.bytesSync())).toBe(true);
  await tap('Back');
  await waitFor(() => expect(copy.exists).toBe(false));
  await tapLink('/account');
  await signOut();
  await screen.findByLabelText('E-mail');
});

test('a new radiologist signs up, sends each document, is hired and logs work', async () => {
  launchApp();
  await askForCode('robin@example.com');
  await type('Code', '000000');
  await tap(/^Radiologist/);
  await type('Full name', 'Robin Trialson, MD');
  await type('NPI', '2999500012');
  await tap('Neuro', 'checkbox');
  await tap(/^Licence states/);
  await tap('California', 'checkbox');
  await tap('Done');
  await tap('Continue');
  await heading('Getting paid');
  await goBack();
  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Robin Trialson, MD');
  await tap('Continue');
  await tap('Add later');

  async function sendForReview() {
    await tap('Send for review');
    // A count, since Jest takes seconds to print an element for each try that fails.
    await waitFor(() => expect(screen.queryAllByText('Send for review').length).toBe(0));
  }
  mockPhotoUri = putOnDevice('shot', readFileSync('assets/icon.png'));
  for (const item of ['Government ID', 'Selfie']) {
    await tap(new RegExp(`: ${item}$`));
    await tap('Take the photo');
    await sendForReview();
  }
  for (const item of ['California licence', 'Board certificate', 'CV', 'Malpractice certificate']) {
    await tap(new RegExp(`: ${item}$`));
    await chooseFile(`${item}.pdf`, pdf);
    if (item === 'California licence')
      for (const step of [/^Expiry date/, 'Next year', '15']) await tap(step);
    await sendForReview();
  }
  await screen.findByText(/^Everything is in/);

  const radiologist = await asThePhone();
  const operator = await Client.signIn(url(), 'operator@example.com');
  for (const item of (await radiologist.get('/packet')).items.filter(({ queuedAt }) => queuedAt)) {
    const { revision } = await operator.get(`/verification-items/${item.id}`);
    await operator.post(`/verification-items/${item.id}/approve`, { revision });
  }
  await screen.findByText('7 of 7 verified');

  const facility = await Client.signIn(url(), 'facility@example.com');
  const posting = await postJob(facility, { startOn: await dayFromNow(facility, 0) });
  await tapLink(`/jobs/${posting.id}`);
  await tap('Apply');
  await tap('Send application');
  await tap('See your application');
  await offerTo(facility, (await radiologist.all('/applications'))[0]);
  await tap('Accept offer');
  await tap('Accept');
  await tap('Sign agreement');
  await type('Your full name', 'Robin Trialson');
  await tap('Agree and sign');
  await screen.findByText(/^Signed by Robin Trialson/);
  const [{ id }] = await radiologist.all('/agreements');
  await facility.post(`/agreements/${id}/sign`, { typedName: 'Fran Facility' });

  await tap('Open timesheet');
  await tap('Log work');
  await type('Hours', '7.25');
  await tap('Submit');
  await screen.findByText('Sent to Example Valley Imaging to confirm');
  expect(await facility.all(`/agreements/${id}/timesheet-entries`)).toMatchObject([
    { hours: 7.25, workDate: posting.startOn },
  ]);
});
