import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

type Render = ForwardRefRenderFunction<unknown, TextProps>;

/**
 * Stands in for the system's text size, which react-native-web ignores.
 * Chromium honours `text-size-adjust` only while it emulates a phone.
 */
export function scaleText(fontScale: number): void {
  function report(): void {
    Object.assign(Dimensions.get('window'), { fontScale });
    document.body.style.setProperty('--text-size', `${100 * fontScale}%`);
  }
  report();
  Dimensions.addEventListener('change', report);
  document.body.style.setProperty('text-size-adjust', 'var(--text-size)');

  // It drops the props that limit the size, so they become a style on the way in.
  for (const component of [Text, TextInput]) {
    const render: Render = Reflect.get(component, 'render');
    const renderLimited: Render = (props, ref) =>
      render({ ...props, style: [props.style, sizeLimit(props)] }, ref);
    Reflect.set(component, 'render', renderLimited);
  }
}

function sizeLimit(props: TextProps): object | undefined {
  const most =
    props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  if (!most) return undefined;
  return { textSizeAdjust: `min(var(--text-size), ${100 * most}%)` };
}
