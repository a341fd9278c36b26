import {TextInput} from 'react-native';
import {MIN_TARGET_SIZE, TEXT_VARIANTS} from '../../theme/metrics';
import {createStylesHook, useTheme} from './theme_context';

export default function TextField({label, style, ...inputProps}) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      selectionColor={`${colors.accent}80`}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      disableFullscreenUI
      style={[styles.field, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 10,
    fontSize: TEXT_VARIANTS.row.fontSize,
    color: colors.text,
    backgroundColor: colors.field,
  },
}));
