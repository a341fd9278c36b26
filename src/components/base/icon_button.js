import Icon from './icon';
import {createStylesHook} from './theme_context';
import Touchable from './touchable';

// `isSelected` makes it a toggle, which shows its state.
export default function IconButton({
  icon,
  label,
  color = 'accent',
  size,
  isSelected,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.button, isSelected && styles.selected, style]}
      {...touchableProps}>
      <Icon name={icon} size={size} color={isSelected ? 'accent' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: 10},
  selected: {backgroundColor: colors.field},
}));
