import {View} from 'react-native';
import {createStylesHook} from '../base/theme_context';

// The bar at the bottom of an editing surface, which the keyboard pushes up.
export default function ToolbarFrame({label, style, children}) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={label} style={[styles.frame, style]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.canvas,
  },
}));
