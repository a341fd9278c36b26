import {StyleSheet, Text} from 'react-native';
import {TEXT_VARIANTS} from '../../theme/metrics';
import {useTheme} from './theme_context';

// Interface text. `color` is the name of a theme token.
export default function Label({
  variant = 'row',
  color = 'text',
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <Text
      style={[variantStyles[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
