import { FlashList } from '@shopify/flash-list';
import { render } from '@testing-library/react-native';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  Text,
  TextInput,
  View,
} from 'react-native';
import { layoutFaults } from '../../support/layout/checkLayout';
import { allOf } from '../../support/layout/hostTree';
import { phones, showOn } from '../../support/layout/phone';

const Words = ({ children = 'California', style = {}, ...props }) => (
  <Text style={{ fontFamily: 'Inter400', fontSize: 15, lineHeight: 22, ...style }} {...props}>
    {children}
  </Text>
);
const Target = ({ size = 44, ...props }) => (
  <Pressable aria-label="Send" style={{ width: size, height: size }} {...props} />
);
const Input = (props) => (
  <TextInput aria-label="Rate" value="500,000" style={{ minHeight: 44 }} {...props} />
);
const sentence = 'Overnight cover for a small hospital in the valley, with no call';

const Form = ({ Frame, footer = <Target />, ...props }: any) => (
  <Frame style={{ flex: 1 }} {...props}>
    <ScrollView>
      <Input />
    </ScrollView>
    <View style={{ paddingBottom: 34 }}>{footer}</View>
  </Frame>
);

const Place = ({ flexShrink }) => (
  <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
    <View style={{ width: 340 }} />
    <View style={{ flexGrow: 1, flexShrink, flexBasis: 280 }}>
      <Words />
    </View>
  </View>
);

/** Each has a planted fault, what the check must say of it, and the same thing mended. */
const cases: Record<string, [(isFaulty: boolean) => React.ReactElement, RegExp]> = {
  'a row that only a browser wraps': [
    (isFaulty) => <Place flexShrink={isFaulty ? 1 : 0} />,
    /^collapsed: "California" in Place/,
  ],
  'a word that breaks only under large text': [
    (isFaulty) => <Words style={{ width: 100 }} maxFontSizeMultiplier={isFaulty ? 2 : 1.2} />,
    /^collapsed: .* 200%$/,
  ],
  'text in a box too low for it': [
    (isFaulty) => <Words style={{ [isFaulty ? 'height' : 'minHeight']: 24 }} />,
    /^clipped: .*44 pt tall in 24 pt/,
  ],
  'text cut short without leave': [
    (isFaulty) => (
      <Words numberOfLines={1} ellipsizeMode={isFaulty ? undefined : 'tail'}>
        {sentence}
      </Words>
    ),
    /^clipped: .*shows 1 of/,
  ],
  'text that runs out of its row': [
    (isFaulty) => (
      <View style={{ flexDirection: 'row' }}>
        <Target />
        <Words style={{ flexShrink: isFaulty ? 0 : 1 }}>{sentence}</Words>
      </View>
    ),
    /^overflowing: "Overnight.*pt past its holder/,
  ],
  'an input too narrow for its value': [
    (isFaulty) => <Input style={{ height: 44, width: isFaulty ? 60 : 160 }} />,
    /^collapsed: "Rate".*60 pt to type in/,
  ],
  'a small target': [
    (isFaulty) => <Target size={40} hitSlop={isFaulty ? 1 : 2} />,
    /^small target: "Send".*42 pt by 42 pt/,
  ],
  'a page that does not scroll': [
    (isFaulty) => {
      const Page = isFaulty ? View : ScrollView;
      return (
        <Page style={{ flex: 1 }}>
          <View style={{ paddingTop: 720, paddingBottom: 34 }}>
            <Target />
          </View>
        </Page>
      );
    },
    /^hidden: "Send".*18 pt under the home bar, at 360/,
  ],
  'a main button under the keyboard': [
    (isFaulty) => <Form Frame={isFaulty ? View : KeyboardAvoidingView} behavior="padding" />,
    /^hidden: "Send".*under the keyboard/,
  ],
  'a fee line that a wrong offset leaves under the keyboard': [
    (isFaulty) => (
      <Form
        Frame={KeyboardAvoidingView}
        behavior="padding"
        keyboardVerticalOffset={isFaulty ? -50 : -34}
        footer={<Words>Fee: $45.00</Words>}
      />
    ),
    /^hidden: "Fee: \$45.00".*16 pt under the keyboard/,
  ],
  'a footer that leaves no room to type': [
    (isFaulty) => (
      <Form
        Frame={KeyboardAvoidingView}
        behavior="padding"
        footer={<Target style={{ height: isFaulty ? 380 : 300 }} />}
      />
    ),
    /^hidden: .*30 pt to scroll in above the keyboard/,
  ],
  'a fault in a sheet, which has a window of its own': [
    (isFaulty) => (
      <View style={{ width: 10 }}>
        <Modal>
          <Words style={isFaulty ? { width: 10 } : {}} />
        </Modal>
      </View>
    ),
    /^collapsed: "California"/,
  ],
};

test.each(Object.entries(cases))(
  'it finds %s, and passes it once mended',
  async (name, [draw, told]) => {
    render(draw(true));
    expect(await layoutFaults(name)).toContainEqual(expect.stringMatching(told));
    render(draw(false));
    expect(await layoutFaults(`${name}, mended`)).toEqual([]);
  },
);

test("a list's cells take the phone's width and their own heights, one under another", async () => {
  const heights = [60, 300, 90];
  render(
    <FlashList
      data={heights}
      renderItem={({ item }) => <View testID="row" style={{ height: item }} />}
    />,
  );
  const [app] = await showOn(phones.find(({ width }) => width === 360)!);
  const rows = allOf(app).filter(({ host }) => host.props.testID === 'row');
  expect(rows.map(({ top, right, bottom }) => [top, right, bottom])).toEqual([
    [0, 360, 60],
    [60, 360, 360],
    [360, 360, 450],
  ]);
});
