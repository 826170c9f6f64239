import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { allOf, readShown } from './hostTree';
import { heightOf, insets, layOut, widthOf, type Box, type Phone } from './layOut';

// Plays the phone's part: tells the app its size, its views' places and the keyboard's moves.

export const phones: Phone[] = [
  { width: 430, height: 932, fontScale: 2 },
  { width: 360, height: 780, fontScale: 2 },
  { width: 360, height: 780, fontScale: 1 },
  { width: 430, height: 932, fontScale: 1 },
];
/** With its row of suggestions. */
export const keyboardHeight = 336;

Object.assign(initialWindowMetrics!.insets, insets);

let boxes = new Map<unknown, Box>();
const reported = new WeakMap<object, string>();

function frameOf(box: Box, origin?: Box) {
  const [x, y] = [box.left - (origin?.left ?? 0), box.top - (origin?.top ?? 0)];
  return { x, y, width: widthOf(box), height: heightOf(box) };
}

// Jest's views and inputs share these two functions.
const { measureInWindow, measureLayout } = View.prototype as any;
measureInWindow.mockImplementation(function (this: unknown, answer) {
  if (boxes.has(this)) answer(...Object.values(frameOf(boxes.get(this)!)));
});
measureLayout.mockImplementation(function (this: unknown, origin, answer) {
  if (boxes.has(this)) answer(...Object.values(frameOf(boxes.get(this)!, boxes.get(origin))));
});

/** A list would answer by drawing its rows again, at the made-up sizes that Jest gives it. */
const isListsOwn = ({ host }: Box) =>
  host.props.index !== undefined ||
  host.within.includes('VirtualizedList') ||
  host.within.slice(-4).includes('FlashList');

function movedAmong(all: Box[]) {
  return all.filter((box) => {
    const { props, handle } = box.host;
    if (!props.onLayout || !handle || isListsOwn(box)) return false;
    const frame = JSON.stringify(frameOf(box, box.parent));
    return reported.get(handle) !== frame && reported.set(handle, frame);
  });
}

/** Lays out what is in front, again for as long as `onLayout` has something to be told. */
export async function showOn(phone: Phone): Promise<Box[]> {
  const window = { ...phone, scale: 3 };
  if (JSON.stringify(Dimensions.get('window')) !== JSON.stringify(window))
    await act(async () => Dimensions.set({ window, screen: window }));
  for (;;) {
    const { layers } = readShown(screen.UNSAFE_root);
    const laidOut = await Promise.all(layers.map((layer) => layOut(layer, phone)));
    const all = laidOut.flatMap((layer) => allOf(layer));
    boxes = new Map(all.map((box) => [box.host.handle, box]));
    const moved = movedAmong(all);
    if (moved.length === 0) return laidOut;
    await act(async () => {
      for (const box of moved)
        box.host.props.onLayout({
          nativeEvent: { layout: frameOf(box, box.parent) },
          persist() {},
        });
    });
  }
}

async function moveKeyboard(move: 'Show' | 'Hide', phone: Phone, height: number) {
  const endCoordinates = { screenX: 0, screenY: phone.height - height, width: phone.width, height };
  await act(async () => {
    for (const tense of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
      DeviceEventEmitter.emit(`keyboard${tense}${move}`, { endCoordinates, duration: 0 });
  });
}

/** Follows `showOn` with the same phone. Neither platform shrinks the window for the keyboard. */
export async function showWithKeyboard(phone: Phone): Promise<Box[]> {
  await moveKeyboard('Show', phone, keyboardHeight);
  const layers = await showOn(phone);
  await moveKeyboard('Hide', phone, 0);
  return layers;
}
