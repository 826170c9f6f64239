import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, runDemoServer, tap, type } from '../support/nativeApp';

runDemoServer();

test('a job that was being typed when the app closed is finished and published', async () => {
  launchApp();
  await tap(/Example Valley Imaging/);
  await tap('Post a job');
  await type('Rate', '$3,200/day');
  await type('Title', 'Interrupted cover');
  screen.unmount();

  launchApp();
  await tap(/^Interrupted cover/);
  await screen.findByText('Radiologists see exactly $3,200/shift and keep all of it.');
  await tap(/^Dates:/);
  fireEvent.press(await screen.findByTestId('btn-next'));
  for (const date of ['15', '19']) await tap(date);
  await tap('Done');
  for (const choice of ['Neuro', 'MRI']) await tap(choice, 'checkbox');
  await tap('Publish');
  expect(await screen.findByText('Published')).toBeTruthy();
});
