import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of react-native-web's `Text` and `TextInput`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = { ...StyleSheet.flatten(style) };
  if (!allowFontScaling || fontSize === undefined) return props;
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [style, scaledStyle] };
}

/** Stands in for the phone's text size setting, which react-native-web fixes at 1. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
