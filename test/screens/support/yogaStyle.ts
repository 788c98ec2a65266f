import type { Node } from 'yoga-layout';

const NUMBERS =
  /^(flex(Grow|Shrink|Basis)?|(min|max)?(width|height)|aspectRatio)$/i;
const EDGES =
  /^(margin|padding|border)(Top|Bottom|Left|Right|Horizontal|Vertical)?(Width)?$/;

/** Each style that takes a keyword, and Yoga's list of those keywords. */
const KEYWORDS: Record<string, string> = {
  alignContent: 'Align',
  alignItems: 'Align',
  alignSelf: 'Align',
  display: 'Display',
  flexDirection: 'FlexDirection',
  flexWrap: 'Wrap',
  justifyContent: 'Justify',
  overflow: 'Overflow',
  positionType: 'PositionType',
};

/** "space-between" is SpaceBetween. */
const pascal = (name: string) =>
  name.replace(/(?:^|-)(.)/g, (_, letter: string) => letter.toUpperCase());

/** Hands Yoga the parts of a React Native style that decide layout. */
export function applyStyle(
  node: Node,
  { position, ...style }: Record<string, unknown>
) {
  const set = (name: string, ...values: unknown[]) =>
    Reflect.get(node, `set${pascal(name)}`).apply(node, values);
  const keyword = (list: string, name: string) =>
    Reflect.get(world.yoga, list)[pascal(name)];

  for (const [name, value] of Object.entries({
    ...style,
    positionType: position,
  })) {
    if (value === undefined) continue;
    const [, spacing, edge = 'all'] = EDGES.exec(name) ?? [];
    if (NUMBERS.test(name)) set(name, value);
    else if (spacing) set(spacing, keyword('Edge', edge), value);
    else if (KEYWORDS[name])
      set(name, keyword(KEYWORDS[name], value as string));
    else if (/^(top|bottom|left|right|inset)$/.test(name))
      set('position', keyword('Edge', name.replace('inset', 'all')), value);
    else if (/^(row|column)Gap$/.test(name))
      set('gap', keyword('Gutter', name.replace('Gap', '')), value);
  }
}
