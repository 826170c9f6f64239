import { isInput, type Host } from './hostTree';
import { nodeRequire } from './nodeRequire';
import { depthOf, typeset, wordsAt, type Paragraph, type Piece } from './typeset';

export interface Phone {
  width: number;
  height: number;
  fontScale: number;
}

/** The status bar and the home bar. */
export const insets = { top: 50, bottom: 34, left: 0, right: 0 };

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where a view lies in its window, with nothing scrolled. */
export interface Box extends Rect {
  host: Host;
  parent?: Box;
  children: Box[];
  /** With its margins. */
  outer: Rect;
  /** Within its border and padding. */
  inner: Rect;
  paragraph?: Paragraph;
}

export const widthOf = ({ left, right }: Rect) => right - left;
export const heightOf = ({ top, bottom }: Rect) => bottom - top;

const { loadYoga, Align, Edge, Errata, FlexDirection, Gutter, Justify, ...enums } =
  nodeRequire('yoga-layout/load');
const { MeasureMode, Overflow, PositionType, Wrap } = enums;

const capitalised = (word: string) => word[0].toUpperCase() + word.slice(1);
const named = (options, value: string) => options[value.split('-').map(capitalised).join('')];

/** How each style that bears on layout is given to Yoga. */
const setters: Record<string, (node, value) => void> = {
  flexDirection: (node, value) => node.setFlexDirection(named(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(named(Wrap, value) ?? Wrap.NoWrap),
  justifyContent: (node, value) => node.setJustifyContent(named(Justify, value)),
  position: (node, value) => node.setPositionType(named(PositionType, value)),
  overflow: (node, value) => node.setOverflow(named(Overflow, value)),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  inset: (node, value) => node.setPosition(Edge.All, value),
};
for (const name of ['alignItems', 'alignSelf', 'alignContent'])
  setters[name] = (node, value) => node[`set${capitalised(name)}`](named(Align, value));
for (const name of [
  ...['flex', 'flexGrow', 'flexShrink', 'flexBasis', 'aspectRatio'],
  ...['width', 'minWidth', 'maxWidth', 'height', 'minHeight', 'maxHeight'],
])
  setters[name] = (node, value) => node[`set${capitalised(name)}`](value);
for (const side of [
  '',
  'Left',
  'Top',
  'Right',
  'Bottom',
  'Start',
  'End',
  'Horizontal',
  'Vertical',
]) {
  const edge = Edge[side || 'All'];
  setters[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  setters[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  setters[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  setters[side.toLowerCase()] = (node, value) => node.setPosition(edge, value);
}

function styleOf({ type, props, style }: Host) {
  if (type !== 'RNCSafeAreaView') return style;
  const edges = Object.keys(insets).filter((edge) => props.edges[edge] !== 'off');
  const padding = edges.map((edge) => [`padding${capitalised(edge)}`, insets[edge]]);
  return { ...style, ...Object.fromEntries(padding) };
}

function paragraphOf(host: Host, words: Piece[][], width: number) {
  return typeset(words, isInput(host) && !host.props.multiline ? Infinity : width);
}

/** Like both platforms, gives text that wraps all the width that it was offered. */
function measure(host: Host, words: Piece[][], offered: number) {
  const { lines, didWrap } = paragraphOf(host, words, offered);
  const width = didWrap ? offered : Math.max(0, ...lines.map((line) => line.width));
  const height = depthOf(lines.slice(0, host.props.numberOfLines || undefined));
  return { width: Math.min(width, offered), height };
}

function grown(rect: Rect, by: (edge: number) => number): Rect {
  return {
    left: rect.left - by(Edge.Left),
    top: rect.top - by(Edge.Top),
    right: rect.right + by(Edge.Right),
    bottom: rect.bottom + by(Edge.Bottom),
  };
}

let engine: Promise<{ Yoga; config }> | undefined;

async function startYoga() {
  const Yoga = await loadYoga();
  const config = Yoga.Config.create();
  // React Native keeps all of Yoga's old departures from CSS.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);
  return { Yoga, config };
}

export async function layOut(layer: Host, phone: Phone): Promise<Box> {
  const { Yoga, config } = await (engine ??= startYoga());

  function build(host: Host) {
    const node = Yoga.Node.create(config);
    for (const [name, value] of Object.entries(styleOf(host)))
      if (value !== undefined && value !== null) setters[name]?.(node, value);
    const words = host.spans && wordsAt(host.spans, phone.fontScale);
    if (words) {
      node.setMeasureFunc((width, widthMode, height, heightMode) => {
        const size = measure(host, words, widthMode === MeasureMode.Undefined ? Infinity : width);
        const limit = heightMode === MeasureMode.Undefined ? Infinity : height;
        return { width: size.width, height: Math.min(size.height, limit) };
      });
    }
    const children = host.children.map(build);
    children.forEach((child, index) => node.insertChild(child.node, index));
    return { host, node, words, children };
  }

  function read({ host, node, words, children }, parent?: Box): Box {
    const left = (parent?.left ?? 0) + node.getComputedLeft();
    const top = (parent?.top ?? 0) + node.getComputedTop();
    const [right, bottom] = [left + node.getComputedWidth(), top + node.getComputedHeight()];
    const rect = { left, top, right, bottom };
    const outer = grown(rect, (edge) => node.getComputedMargin(edge));
    const inner = grown(rect, (at) => -node.getComputedPadding(at) - node.getComputedBorder(at));
    const box: Box = { ...rect, host, parent, children: [], outer, inner };
    if (words) box.paragraph = paragraphOf(host, words, widthOf(inner));
    box.children = children.map((child) => read(child, box));
    return box;
  }

  const root = build(layer);
  root.node.calculateLayout(phone.width, phone.height);
  const box = read(root);
  root.node.freeRecursive();
  return box;
}
