import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../base/theme_context';

// The bar at the bottom of an editing surface, which the keyboard pushes up. Its
// background reaches the window's edges; its content stays in the safe area.
export default function ToolbarFrame({label, style, children}) {
  const styles = useStyles();
  const {left, right, bottom} = useSafeAreaInsets();
  const edgeStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  };
  return (
    <View style={[styles.frame, edgeStyle]}>
      <View role="toolbar" aria-label={label} style={[styles.content, style]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.canvas,
  },
  content: {flexDirection: 'row', alignItems: 'center', paddingVertical: 2},
}));
