import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** A run of text in one style. */
export interface Span {
  text: string;
  style: Record<string, any>;
  maxScale: number;
}

/** A native view, as the phone would get it. */
export interface Host {
  type: string;
  props: Record<string, any>;
  style: Record<string, any>;
  children: Host[];
  /** What a text or an input shows. */
  spans?: Span[];
  /** The names of the components around it, outermost first. */
  within: string[];
  /** What a ref to it holds. */
  handle: unknown;
  element: ReactTestInstance;
}

export const isScroller = (host: Host) => host.type === 'RCTScrollView';
export const isInput = (host: Host) => host.type === 'TextInput';
const isIcon = (host: Host) => host.style.fontFamily === 'feather';

export function wordsOf(host: Host): string {
  if (host.spans) return isIcon(host) ? '' : host.spans.map(({ text }) => text).join('');
  return host.children.map(wordsOf).filter(Boolean).join(' ');
}

/** What a screen reader calls it. */
export const nameOf = (host: Host): string =>
  host.props['aria-label'] ?? host.props.accessibilityLabel ?? wordsOf(host);

export function allOf<Node extends { children: Node[] }>(node: Node, found: Node[] = []) {
  found.push(node);
  for (const child of node.children) allOf(child, found);
  return found;
}

const flat = (...styles) => StyleSheet.flatten<any>(styles);

function spanOf(text: string, props, outer?: Span): Span {
  const maxScale =
    props.allowFontScaling === false
      ? 1
      : props.maxFontSizeMultiplier || (outer?.maxScale ?? Infinity);
  return { text, style: flat(outer?.style, props.style), maxScale };
}

function spansIn(node: ReactTestInstance, outer?: Span): Span[] {
  const own = node.type === 'Text' ? spanOf('', node.props, outer) : outer!;
  return node.children.flatMap((child) =>
    typeof child === 'string' ? [{ ...own, text: child }] : spansIn(child, own),
  );
}

/** Puts back the styles that Jest's stand-ins drop, and those that native code works out. */
function asOnPhone(host: Host): Host {
  const { props, children } = host;
  if (isScroller(host)) {
    const flexDirection = props.horizontal ? 'row' : 'column';
    const content = children.at(-1)!;
    content.style = flat({ flexDirection }, props.contentContainerStyle);
    const base = { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' };
    return { ...host, style: flat(base, props.style), children: [content] };
  }
  if (host.type === 'ActivityIndicator') {
    const size = { small: 20, large: 36 }[props.size ?? 'small'] ?? props.size;
    return { ...host, style: flat({ width: size, height: size, alignSelf: 'center' }, host.style) };
  }
  // FlashList measures each cell at the list's width and places it under the last, as a column does.
  if (children[0]?.props.index !== undefined && children[0].style.position === 'absolute') {
    const cells = children
      .sort((a, b) => a.props.index - b.props.index)
      .map((cell) => ({ ...cell, style: {} }));
    return { ...host, style: {}, children: cells };
  }
  return host;
}

export interface Shown {
  /** The app, then each open sheet. A phone lays each out in a window of its own. */
  layers: Host[];
  /** The name of the screen in front. */
  route?: string;
}

/** Reads what is in front, leaving out the screens beneath it and the tabs beside it. */
export function readShown(root: ReactTestInstance): Shown {
  const shown: Shown = { layers: [] };

  function read(node: ReactTestInstance | string, within: string[], handle: unknown): Host[] {
    if (typeof node === 'string') return [];
    const { type, props } = node as { type: any; props: any };
    if (typeof type !== 'string') {
      if (props.route && props.navigation?.isFocused) {
        if (!props.navigation.isFocused()) return [];
        shown.route = props.route.name;
      }
      const name = type?.displayName ?? type?.name;
      const inner = name ? [...within, name] : within;
      const instance = type?.prototype?.isReactComponent ? node.instance : handle;
      return node.children.flatMap((child) => read(child, inner, instance));
    }

    const style = flat({}, props.style);
    const host: Host = { type, props, style, children: [], within, handle, element: node };
    if (host.style.display === 'none') return [];
    if (type === 'Modal') shown.layers.push(host);
    if (type === 'Text') host.spans = spansIn(node);
    else if (isInput(host)) host.spans = [spanOf(props.value || props.placeholder || '', props)];
    else host.children = node.children.flatMap((child) => read(child, within, undefined));
    return type === 'Modal' ? [] : [asOnPhone(host)];
  }

  const children = read(root, [], undefined);
  const app = { type: 'App', props: {}, style: {}, within: [], handle: root, element: root };
  shown.layers.unshift({ ...app, children });
  return shown;
}
