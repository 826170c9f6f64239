import { faultsIn, keyboardFaultsIn, type Fault } from './faults';
import { allOf, isInput, nameOf } from './hostTree';
import type { Phone } from './layOut';
import { keyboardHeight, phones, showOn, showWithKeyboard } from './phone';
import { savePicture, type View } from './picture';

const sayLittle =
  /^(View|Text|Plain|Pressable|Touchable|Row|Stack|Scroll|RCT|Modal|Pinned|Unpinned|Keyboard|Animated|_)/;

const isSmall = ({ width }: Phone) => width === 360;

function placeOf({ box: { host }, kind }: Fault) {
  const words = nameOf(host).replace(/\s+/g, ' ').slice(0, 40);
  const path = host.within.filter((name) => !sayLittle.test(name)).slice(-4);
  return `${kind}: "${words}" in ${path.join(' > ')}`;
}

async function viewsOn(phone: Phone): Promise<View[]> {
  const layers = await showOn(phone);
  const front = layers.at(-1)!;
  const views = [{ layers, faults: faultsIn(front) }];
  // What clears the keyboard on the smaller phone clears it on the larger.
  if (!isSmall(phone) || !allOf(front).some(({ host }) => isInput(host))) return views;
  const keyboardTop = phone.height - keyboardHeight;
  const raised = await showWithKeyboard(phone);
  const faults = keyboardFaultsIn(raised.at(-1)!, keyboardTop);
  return [...views, { layers: raised, faults, keyboardTop }];
}

/**
 * Lays out the screen or sheet in front on each phone, and describes each fault once.
 * With LAYOUT_PICTURES set to a folder, it also draws them there.
 */
export async function layoutFaults(name: string): Promise<string[]> {
  const found = new Map<string, string>();
  const pictured: View[] = [];
  for (const phone of phones) {
    const views = await viewsOn(phone);
    for (const fault of views.flatMap(({ faults }) => faults))
      found.set(placeOf(fault), `${fault.detail}, at ${phone.width} and ${phone.fontScale * 100}%`);
    if (isSmall(phone)) pictured.unshift(...views);
  }
  const folder = process.env.LAYOUT_PICTURES;
  if (folder) await savePicture(folder, name, pictured);
  return [...found].map(([fault, detail]) => `${fault}: ${detail}`);
}
