import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, runDemoServer, tap, type } from '../support/nativeApp';

const listen = jest.spyOn(
  jest.requireMock('expo-notifications'),
  'addNotificationResponseReceivedListener',
);

function tapPush(address: string) {
  const [onTap] = listen.mock.lastCall as any;
  return act(async () => onTap({ notification: { request: { content: { data: { address } } } } }));
}

function touch(name: string, timeStamp: number) {
  const event = { timeStamp, nativeEvent: { pageX: 250, pageY: 780 } };
  return act(async () => void fireEvent.press(screen.getAllByLabelText(name).at(-1)!, event));
}

const onAnyScreen = { includeHiddenElements: true };
const isGone = (title: string) =>
  waitFor(() => expect(screen.queryAllByText(title, onAnyScreen)).toHaveLength(0));

runDemoServer();

test('a tapped push closes a sheet or a question, and a double tap answers no question', async () => {
  launchApp();
  await tap(/Dana Testwell/);
  await tap(/^Applications/, 'link');
  await tap(/Sample Teleradiology Group/);
  await tap('Decline');
  await type('Reason (optional)', 'Too far away.');
  await tapPush('/account/notifications');
  await isGone('Decline this offer?');
  await tap('Back');
  await tap('Decline');
  expect(await screen.findByLabelText('Reason (optional)')).toHaveDisplayValue('Too far away.');
  await tap('Close');

  await touch('Accept offer', 1000);
  await touch('Accept', 1200);
  expect(screen.getByText('Accept this offer?')).toBeOnTheScreen();
  await touch('Go back', 2000);
  await isGone('Accept this offer?');

  await tap('Accept offer');
  await screen.findByText('Accept this offer?');
  await tapPush('/account/notifications');
  await isGone('Accept this offer?');
  await tap('Back');
  expect(await screen.findByLabelText('Accept offer')).not.toBeBusy();
});
