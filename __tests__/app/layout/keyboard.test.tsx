import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput, View } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { FeedbackProvider, useFeedback } from '@/components/primitives/Feedback';
import { ConfirmContext } from '@/components/primitives/Questions';
import { Screen } from '@/components/primitives/Screen';
import { Sheet } from '@/components/primitives/Sheet';
import { TextField } from '@/components/primitives/TextField';
import { TabBar } from '@/components/shell/NavBars';
import { space } from '@/components/theme/tokens';
import { Tabs } from '@/screens/navigation/navigators';
import { allOf, isScroller, nameOf } from '../../support/layout/hostTree';
import { insets, type Box } from '../../support/layout/layOut';
import { keyboardHeight, phones, showOn, showWithKeyboard } from '../../support/layout/phone';

const phone = phones.find(({ width, fontScale }) => width === 360 && fontScale === 1)!;
const footer = <Button label="Send" onPress={() => {}} />;
const fields = (
  <>
    <View style={{ height: 200 }} />
    <TextField label="Note" value="" onChange={() => {}} multiline />
    <View style={{ height: 20 }} />
  </>
);
const forms = {
  screen: (
    <Screen title="Form" footer={footer}>
      {fields}
    </Screen>
  ),
  sheet: (
    <Sheet title="Form" onClose={() => {}} footer={footer}>
      {fields}
    </Sheet>
  ),
};

const find = (layers: Box[], name: string) =>
  allOf(layers.at(-1)!).find(
    ({ host }) =>
      (host.props.accessible && nameOf(host) === name) || host.props['aria-label'] === name,
  )!;

test.each([
  ['screen', space.md],
  ['sheet', space.lg],
])("a %s's button clears the home bar, and sits close on the keyboard", async (form, margin) => {
  render(forms[form]);
  expect(find(await showOn(phone), 'Send').bottom).toBeCloseTo(phone.height - insets.bottom);
  const raised = await showWithKeyboard(phone);
  expect(find(raised, 'Send').bottom).toBeCloseTo(phone.height - keyboardHeight - margin);
});

function ToastingForm() {
  const feedback = useFeedback();
  return (
    <Screen title="Form" footer={<Button label="Send" onPress={() => feedback.toast('Sent')} />}>
      {fields}
    </Screen>
  );
}

test('a toast shows above the keyboard, and clear of the button on it', async () => {
  render(
    <FeedbackProvider>
      <ConfirmContext value={jest.fn()}>
        <ToastingForm />
      </ConfirmContext>
    </FeedbackProvider>,
  );
  await showOn(phone);
  await act(async () => void fireEvent.press(screen.getByLabelText('Send')));
  const raised = await showWithKeyboard(phone);
  const toast = allOf(raised[0]).find(({ host }) => host.props.role === 'status')!;
  expect(nameOf(toast.host)).toBe('Sent');
  expect(toast.bottom).toBeLessThan(find(raised, 'Send').top);
});

test('above the tab bar, a footer leaves the home bar to it', async () => {
  const items = [
    { label: 'Jobs', icon: 'search', isCurrent: true, count: 0, onPress() {} } as const,
  ];
  render(
    <NavigationContainer>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={() => <TabBar items={items} />}
      >
        <Tabs.Screen name="Feed">{() => forms.screen}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  const layers = await showOn(phone);
  const tab = find(layers, 'Jobs');
  expect(tab.bottom).toBeCloseTo(phone.height - insets.bottom);
  expect(find(layers, 'Send').bottom).toBeCloseTo(tab.parent!.top - space.md);
});

test.each(['screen', 'sheet'])(
  'a multiline field in a %s is scrolled clear of the keyboard on iOS',
  async (form) => {
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    jest.mocked(TextInput.prototype.isFocused).mockReturnValue(true);
    render(forms[form]);
    await showOn(phone);
    fireEvent(screen.getByLabelText('Note'), 'focus');
    expect(scrollTo).not.toHaveBeenCalled();

    const raised = await showWithKeyboard(phone);
    const view = allOf(raised.at(-1)!).find(({ host }) => isScroller(host))!;
    const hidden = find(raised, 'Note').bottom - view.bottom;
    expect(hidden).toBeGreaterThan(0);
    // Android does this by itself.
    const expected = Platform.OS === 'ios' ? [{ y: expect.closeTo(hidden + space.sm) }] : undefined;
    expect(scrollTo.mock.lastCall).toEqual(expected);
  },
);
