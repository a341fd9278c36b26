import {ScrollView, View} from 'react-native';
import Icon from './icon';
import Label from './label';
import {useIsWindowShort} from './short_window';
import {createStylesHook} from './theme_context';

// Fills its parent with an empty or error state. `children` are its buttons.
export default function EmptyState({icon, title, message, children}) {
  const styles = useStyles();
  const isWindowShort = useIsWindowShort();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.container,
        isWindowShort && styles.compact,
      ]}
      keyboardShouldPersistTaps="handled">
      {!isWindowShort && (
        <View style={styles.badge}>
          <Icon name={icon} size={38} />
        </View>
      )}
      <Label role="heading" variant="headline" style={styles.text}>
        {title}
      </Label>
      <Label variant="body" color="secondaryText" style={styles.text}>
        {message}
      </Label>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
    paddingBottom: 72,
  },
  compact: {paddingTop: 16, paddingBottom: 32},
  badge: {
    width: 84,
    height: 84,
    marginBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 42,
    backgroundColor: colors.selectedCard,
  },
  text: {maxWidth: 320, textAlign: 'center'},
  buttons: {minWidth: 212, gap: 8, marginTop: 16},
}));
