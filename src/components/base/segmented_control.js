import {View} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import Icon from './icon';
import Label from './label';
import {createStylesHook} from './theme_context';
import Touchable from './touchable';

// `options` is [{value, label, icon}]; an option with an icon shows only that.
// The track is drawn shorter than the segments, which keep MIN_TARGET_SIZE.
// `hasEqualSegments` is for a control that is as wide as its parent.
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  hasEqualSegments = false,
  style,
}) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualSegments && styles.equalSegment]}>
            {isSelected && <View style={styles.thumb} />}
            <View>
              {option.icon ? (
                <Icon name={option.icon} size={18} color="text" />
              ) : (
                <Label
                  variant="captionTitle"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {option.label}
                </Label>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  control: {flexDirection: 'row', paddingHorizontal: 2},
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: 5,
    borderRadius: 10,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  equalSegment: {flexBasis: 0, paddingHorizontal: 4},
  thumb: {
    position: 'absolute',
    inset: 0,
    marginVertical: 7,
    borderRadius: 8,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
}));
