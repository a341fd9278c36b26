import {ScrollView, View} from 'react-native';
import {CARD_RADIUS} from '../../theme/metrics';
import {useAnnouncement} from './announcement';
import Icon from './icon';
import Label from './label';
import {createStylesHook} from './theme_context';
import Touchable from './touchable';

// A notice that stays until its cause is gone. `actions` is [{label, onPress}].
export default function Banner({
  icon = 'triangle-alert',
  color = 'danger',
  title,
  message,
  actions = [],
  style,
}) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={[styles.banner, style]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        <Label role="alert" variant="rowTitle">
          {title}
        </Label>
        {message ? (
          <Label variant="excerpt" color="secondaryText">
            {message}
          </Label>
        ) : null}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({label, onPress}) => (
              <Touchable
                key={label}
                onPress={() => onPress()}
                style={styles.action}>
                <Label variant="rowTitle" color="accent">
                  {label}
                </Label>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

// A Banner that takes at most 45% of its parent's height, and then scrolls.
export function ScrollingBanner({style, ...bannerProps}) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}>
      <Banner {...bannerProps} />
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.selectedCard,
  },
  scroller: {flexGrow: 0, maxHeight: '45%', borderRadius: CARD_RADIUS},
  content: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 24,
    marginBottom: -10,
  },
  action: {justifyContent: 'center', paddingVertical: 8},
}));
