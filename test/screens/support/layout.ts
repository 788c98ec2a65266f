import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import type { Errata, Node } from 'yoga-layout';
import { applyStyle } from './yogaStyle';

/** A letter of the bundled fonts is about this wide, as a share of its size. */
const LETTER_WIDTH = 0.56;

interface View {
  type: string;
  props: Record<string, never>;
  children: (View | string)[] | null;
}

export interface Box {
  type: string;
  role: string | undefined;
  name: string;
  width: number;
  height: number;
  /** For text: how many letters fit on a line. */
  lettersPerLine?: number;
  /** How far it reaches past a parent that does not scroll. */
  spill: number;
  hasBareText: boolean;
}

const styleOf = (view: View) =>
  StyleSheet.flatten<Record<string, never>>(view.props.style) ?? {};

function textOf(view: View | string): string {
  return typeof view === 'string'
    ? view
    : (view.children ?? []).map(textOf).join('');
}

function fontOf(view: View) {
  const { fontSize, lineHeight = fontSize * 1.3 } = styleOf(view);
  const scale = Math.min(
    Dimensions.get('window').fontScale,
    view.props.maxFontSizeMultiplier
  );
  return { letter: fontSize * scale * LETTER_WIDTH, line: lineHeight * scale };
}

/** What the native side adds to a view's style. */
function nativeStyle(view: View, parent?: View): object {
  const direction = (scroller: View) => ({
    flexDirection: scroller.props.horizontal ? 'row' : 'column',
  });
  if (view.type === 'RCTScrollView')
    return {
      flexGrow: 1,
      flexShrink: 1,
      overflow: 'scroll',
      ...direction(view),
    };
  if (parent?.type === 'RCTScrollView' && view.type === 'View')
    return {
      ...direction(parent),
      ...StyleSheet.flatten<object>(parent.props.contentContainerStyle),
    };
  return view.type === 'KeyboardProvider' ? { flex: 1 } : {};
}

function isDrawn(view: View | string): view is View {
  if (typeof view === 'string') return false;
  return (
    !(view.type === 'RNSScreen' && view.props['aria-hidden']) &&
    view.props.activityState !== 0
  );
}

const childrenOf = (view: View) =>
  view.type === 'Text' ? [] : (view.children ?? []).filter(isDrawn);

function findDialog(view: View): View | undefined {
  return view.type === 'Modal'
    ? view
    : childrenOf(view).map(findDialog).find(Boolean);
}

/**
 * Where the views on screen land, by the engine that phones use. React Native
 * keeps all of its errata, which are the ways in which it departs from CSS.
 */
export function layOut(errata: Errata): Box[] {
  const Yoga = world.yoga.default;
  const config = Yoga.Config.create();
  config.setErrata(errata);

  function build(view: View, parent?: View): Node {
    const node = Yoga.Node.create(config);
    applyStyle(node, { ...nativeStyle(view, parent), ...styleOf(view) });
    childrenOf(view).forEach((child, index) =>
      node.insertChild(build(child, view), index)
    );
    if (view.type === 'Text' || view.type === 'TextInput') {
      const { letter, line } = fontOf(view);
      const length = Math.ceil(Math.max(1, textOf(view).length) * letter);
      node.setMeasureFunc((room) => {
        const width = room < length ? Math.max(room, letter) : length;
        const lines = Math.min(
          Math.ceil(length / width - 0.01),
          view.props.numberOfLines ?? Infinity
        );
        return { width, height: lines * line };
      });
    }
    return node;
  }

  function boxes(view: View, node: Node, frame?: Box): Box[] {
    const { left, top, width, height } = node.getComputedLayout();
    const box: Box = {
      type: view.type,
      role: view.props.role,
      name:
        view.props[
          view.type === 'TextInput' ? 'aria-label' : 'accessibilityLabel'
        ] ?? textOf(view),
      width,
      height,
      lettersPerLine:
        view.type === 'Text'
          ? Math.round(width / fontOf(view).letter)
          : undefined,
      spill:
        frame && styleOf(view).position !== 'absolute'
          ? Math.max(left + width - frame.width, top + height - frame.height)
          : 0,
      hasBareText:
        view.type !== 'Text' &&
        (view.children ?? []).some((child) => typeof child === 'string'),
    };
    const inner = view.type === 'RCTScrollView' ? undefined : box;
    return [
      box,
      ...childrenOf(view).flatMap((child, index) =>
        boxes(child, node.getChild(index), inner)
      ),
    ];
  }

  const app = screen.toJSON() as View;
  const top = findDialog(app) ?? app;
  const root = build(top);
  const { width, height } = Dimensions.get('window');
  root.calculateLayout(width, height);
  const all = boxes(top, root);
  root.freeRecursive();
  return all;
}
