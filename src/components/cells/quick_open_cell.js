import {View} from 'react-native';
import HighlightedText from '../base/highlighted_text';
import Icon from '../base/icon';
import Label from '../base/label';
import {createStylesHook} from '../base/theme_context';
import Touchable from '../base/touchable';

// The `isDefault` cell is the one that Return opens.
export default function QuickOpenCell({
  name,
  ranges,
  groupLabel,
  isDefault,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${name}, ${groupLabel}`}
      aria-selected={isDefault}
      onPress={onPress}
      style={[styles.cell, isDefault && styles.defaultCell]}>
      <Icon name="file-text" size={20} color="secondaryText" />
      <View style={styles.lines}>
        <HighlightedText
          numberOfLines={1}
          text={name}
          ranges={ranges}
          matchStyle={styles.match}
        />
        <Label variant="caption" color="secondaryText" numberOfLines={1}>
          {groupLabel}
        </Label>
      </View>
      {isDefault && (
        <Icon name="corner-down-left" size={16} color="secondaryText" />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 10,
  },
  defaultCell: {backgroundColor: colors.selectedCard},
  lines: {flex: 1, gap: 1},
  match: {color: colors.accent, fontWeight: '700'},
}));
