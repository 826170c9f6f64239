import { minTarget } from '@/components/theme/tokens';
import { allOf, isInput, isScroller, wordsOf, type Host } from './hostTree';
import { heightOf, insets, widthOf, type Box } from './layOut';
import { depthOf } from './typeset';

export interface Fault {
  kind: 'collapsed' | 'clipped' | 'overflowing' | 'small target' | 'hidden';
  box: Box;
  detail: string;
}

/** Rounding to pixels moves an edge by less than this. */
const slack = 0.7;
const points = (length: number) => `${Math.round(length)} pt`;

export const isTarget = (host: Host) =>
  (isInput(host) || !!host.props.onResponderRelease) && host.props['aria-hidden'] !== true;
const isText = (host: Host) => host.type === 'Text' && wordsOf(host) !== '';
const matters = ({ host }: Box) => isText(host) || isTarget(host);
const scrollsDown = ({ host }: Box) => isScroller(host) && !host.props.horizontal;
const scrollsSideways = ({ host }: Box) => isScroller(host) && host.props.horizontal;

function around(box: Box): Box[] {
  return box.parent ? [box.parent, ...around(box.parent)] : [];
}

/** An address, a file's name or a code, which no phone has room for on one line. */
const isEndless = (word: string) => word.length > 18 || /@|\.[a-z]{2}|\d[a-f]+\d/.test(word);

function* textFaults(box: Box, screen: Box): Generator<Fault> {
  const { lines, broken } = box.paragraph!;
  const { numberOfLines = Infinity, ellipsizeMode } = box.host.props;
  const width = widthOf(box.inner);
  const hasRoom = width >= widthOf(screen) * 0.4;
  // Naming where the dots go is how a screen says that this text may be cut short.
  const mayBeCut = ellipsizeMode !== undefined && hasRoom;
  // A link's random id wraps at its hyphens, into pieces of any width.
  const mayBreak = (each: string) => isEndless(each) || /[\da-f]{4}-[\da-f]{4}/.test(each);
  const word = broken.find((each) => !(hasRoom && mayBreak(each)) && !mayBeCut);
  const needed = depthOf(lines.slice(0, numberOfLines));
  if (word) yield { kind: 'collapsed', box, detail: `"${word}" breaks in ${points(width)}` };
  else if (lines.length > numberOfLines && !mayBeCut)
    yield { kind: 'clipped', box, detail: `shows ${numberOfLines} of ${lines.length} lines` };
  else if (needed > heightOf(box.inner) + slack)
    yield { kind: 'clipped', box, detail: `${points(needed)} tall in ${points(heightOf(box))}` };
}

/** An input scrolls its text, but must show a short value, such as a rate, whole. */
function* inputFaults(box: Box): Generator<Fault> {
  const [line] = box.paragraph!.lines;
  const { size } = line.pieces[0];
  const needed = Math.min(Math.max(line.width, 2 * size), 5 * size);
  if (widthOf(box.inner) + slack < needed)
    yield { kind: 'collapsed', box, detail: `${points(widthOf(box.inner))} to type in` };
  else if (heightOf(box.inner) + slack < line.height)
    yield { kind: 'clipped', box, detail: `${points(heightOf(box.inner))} tall for its text` };
}

function* targetFaults(box: Box): Generator<Fault> {
  const { hitSlop = 0 } = box.host.props;
  const reach = (side: string) => (typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0));
  const width = widthOf(box) + reach('left') + reach('right');
  const height = heightOf(box) + reach('top') + reach('bottom');
  if (Math.min(width, height) + slack < minTarget)
    yield { kind: 'small target', box, detail: `${points(width)} by ${points(height)}` };
}

function* overflowFaults(box: Box, screen: Box): Generator<Fault> {
  const { outer, parent, host } = box;
  if (!parent) return;
  const anyHeight = { top: -Infinity, bottom: Infinity };
  const room = host.style.position === 'absolute' ? { ...screen, ...anyHeight } : parent.inner;
  const across = Math.max(room.left - outer.left, outer.right - room.right);
  const down = Math.max(room.top - outer.top, outer.bottom - room.bottom);
  const scrolled = scrollsDown(parent) ? across : down;
  const excess = isScroller(parent.host) ? scrolled : Math.max(across, down);
  const isSideways = host.style.position === 'absolute' && around(box).some(scrollsSideways);
  if (excess > slack && !isSideways && allOf(box).some(matters))
    yield { kind: 'overflowing', box, detail: `${points(excess)} past its holder` };
}

/** What scrolls is in reach so long as its scroller is, and has room for a target or a field. */
function* reachFaults(box: Box, floor: number, cover: string): Generator<Fault> {
  if (around(box).some(scrollsDown)) return;
  if (scrollsDown(box)) {
    const room = Math.min(box.bottom, floor) - box.top;
    const fields = allOf(box).filter(({ host }) => isInput(host) && !host.props.multiline);
    const needed = Math.min(
      heightOf(box.children[0]),
      Math.max(minTarget, ...fields.map(heightOf)),
    );
    if (room + slack < needed)
      yield { kind: 'hidden', box, detail: `${points(room)} to scroll in above ${cover}` };
    const last = Math.max(
      ...allOf(box)
        .filter(matters)
        .map(({ bottom }) => bottom),
    );
    const lifted = last - Math.max(0, box.children[0].bottom - box.bottom);
    if (!box.host.props.inverted && lifted > floor + slack)
      yield { kind: 'hidden', box, detail: `its end stays under ${cover}` };
  } else if (matters(box) && box.bottom > floor + slack) {
    yield { kind: 'hidden', box, detail: `${points(box.bottom - floor)} under ${cover}` };
  }
}

export function faultsIn(screen: Box): Fault[] {
  return allOf(screen).flatMap((box) => [
    ...(isText(box.host) ? textFaults(box, screen) : []),
    ...(isInput(box.host) ? inputFaults(box) : []),
    ...(isTarget(box.host) ? targetFaults(box) : []),
    ...overflowFaults(box, screen),
    ...reachFaults(box, screen.bottom - insets.bottom, 'the home bar'),
  ]);
}

/** The keyboard may cover the tab bar, and nothing else: least of all a main button or a fee line. */
export function keyboardFaultsIn(screen: Box, keyboardTop: number): Fault[] {
  return allOf(screen)
    .filter((box) => !around(box).some(({ host }) => host.props.role === 'navigation'))
    .flatMap((box) => [
      ...(isText(box.host) ? textFaults(box, screen) : []),
      ...overflowFaults(box, screen),
      ...reachFaults(box, keyboardTop, 'the keyboard'),
    ]);
}
