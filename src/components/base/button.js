import {ActivityIndicator} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import Icon from './icon';
import Label from './label';
import {createStylesHook, useTheme} from './theme_context';
import Touchable from './touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  destructive: 'danger',
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Label variant="header" color={color} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
  },
  primary: {backgroundColor: colors.accent},
  secondary: {backgroundColor: colors.field},
  destructive: {backgroundColor: colors.field},
  label: {flexShrink: 1, textAlign: 'center'},
}));
