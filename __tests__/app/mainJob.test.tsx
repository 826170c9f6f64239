import { fireEvent, screen, within } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { layoutFaults } from '../support/layout/checkLayout';
import { settle } from '../support/layout/settle';
import { launchApp, runDemoServer, signOut, tap, type } from '../support/nativeApp';

runDemoServer();

async function expectCleanLayout(name) {
  await settle();
  expect(await layoutFaults(`main job, ${name}`)).toEqual([]);
}

async function post(jobType, rate, title, dates) {
  await tap('Post a job');
  await expectCleanLayout('blank form');
  await tap(jobType, 'radio');
  await type('Rate', rate);
  await tap(/^(Dates|Start date):/);
  fireEvent.press(await screen.findByTestId('btn-next'));
  for (const date of dates) await tap(date);
  await expectCleanLayout(`${jobType} dates`);
  await tap('Done');
  for (const choice of ['Neuro', 'MSK', 'MRI']) await tap(choice, 'checkbox');
  await type('Title', title);
  await expectCleanLayout(`${jobType} form`);
  await tap('Publish');
  await screen.findByText('Published');
  await expectCleanLayout(`${jobType} published`);
}

async function apply(title, rate) {
  const card = await screen.findByRole('button', { name: new RegExp(title) });
  expect(within(card).getByTestId('rate')).toHaveTextContent(rate);
  await expectCleanLayout('feed');
  fireEvent.press(card);
  await expectCleanLayout(title);
  await tap('Apply');
  await expectCleanLayout(`applying for ${title}`);
  await tap('Send application');
  await screen.findByText('See your application');
  await expectCleanLayout(`applied for ${title}`);
  await tap('Back');
}

async function offer(title, feeLine) {
  await expectCleanLayout('postings');
  await tap(new RegExp(title));
  await expectCleanLayout(`applicants for ${title}`);
  await tap(/Dana Testwell/);
  await expectCleanLayout(`applicant for ${title}`);
  await tap('Make an offer');
  expect(await screen.findByTestId('fee line')).toHaveTextContent(feeLine);
  await expectCleanLayout(`offering ${title}`);
  await tap('Send offer');
  await screen.findByText('Offer sent · waiting for the radiologist');
  await expectCleanLayout(`offered ${title}`);
  await tap('Back');
  await tap('Back');
}

async function accept(title) {
  await expectCleanLayout('applications');
  await tap(new RegExp(title));
  await expectCleanLayout(`offer of ${title}`);
  await tap('Accept offer');
  await expectCleanLayout(`accepting ${title}`);
  await tap('Accept');
  await screen.findByText('Sign agreement');
  await expectCleanLayout(`agreement for ${title}`);
  await tap('Back');
  await tap('Back');
}

/** Opens the app anew, as a person who has closed it would. It remembers who is signed in. */
function relaunch() {
  screen.unmount();
  launchApp();
}

async function switchTo(account) {
  await signOut();
  await tap(account);
}

test('a locum job and a permanent role go from posting to an accepted offer', async () => {
  launchApp();
  await tap(/Example Valley Imaging/);
  await post('Locum', '300', 'Spring neuro cover', ['15', '19']);
  expect(await SecureStore.getItemAsync('session-token')).toMatch(/^\S{43}$/);
  relaunch();
  await post('Permanent', '500,000', 'Staff neuroradiologist', ['15']);
  relaunch();

  await switchTo(/Dana Testwell/);
  await apply('Spring neuro cover', '$300/hour');
  await apply('Staff neuroradiologist', '$500,000/year');

  await switchTo(/Example Valley Imaging/);
  await offer('Spring neuro cover', 'Platform fee 15%: $45.00 per hour');
  await offer('Staff neuroradiologist', 'Placement fee: $75,000.00');

  await switchTo(/Dana Testwell/);
  await tap(/^Applications/, 'link');
  await accept('Spring neuro cover');
  await accept('Staff neuroradiologist');

  await switchTo(/Example Valley Imaging/);
  await tap(/^Billing/, 'link');
  expect((await screen.findAllByTestId('invoice'))[0]).toHaveTextContent(/\$75,000\.00/);
});
