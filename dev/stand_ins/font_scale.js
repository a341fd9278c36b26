import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

// React Native's font size for text that sets none.
const DEFAULT_FONT_SIZE = 14;

function getScaledStyle(props, fontScale, defaultFontSize) {
  const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
  const {fontSize = defaultFontSize, lineHeight} =
    StyleSheet.flatten(style) ?? {};
  const multiplier = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  return {
    ...(fontSize && {fontSize: fontSize * multiplier}),
    ...(lineHeight && {lineHeight: lineHeight * multiplier}),
  };
}

function scaleComponent(Component, fontScale, defaultFontSize) {
  const {render} = Component;
  Component.render = (props, ref) => {
    const scaledStyle = getScaledStyle(props, fontScale, defaultFontSize);
    return render({...props, style: [props.style, scaledStyle]}, ref);
  };
}

// react-native-web has no system text size. This applies a phone's rule: fontSize
// and lineHeight grow by fontScale, up to maxFontSizeMultiplier, unless
// allowFontScaling is false. A Text without a fontSize inherits its parent's.
export function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({...getDimensions(name), fontScale});
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale, DEFAULT_FONT_SIZE);
}
