import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import {getCollectionKey} from '../../stores/browsing/collections';
import {MAX_BAR_FONT_SCALE, SCREEN_MARGIN} from '../../theme/metrics';
import {showCollections} from '../action_sheets/collections_sheet';
import Icon from '../base/icon';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import Touchable from '../base/touchable';

// The pill is drawn shorter than the control, which keeps MIN_TARGET_SIZE.
function Chip({icon, title, label = title, onPress}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.chip}>
      <View style={styles.pill}>
        <View>
          <Icon name={icon} size={16} />
        </View>
        <Label
          variant="excerpt"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}>
          {title}
        </Label>
      </View>
    </Touchable>
  );
}

function ChipRow() {
  const styles = useStyles();
  const {browser} = useStore();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      <Chip
        icon="list-tree"
        title="Groups and tags"
        onPress={showCollections}
      />
      {browser.chips.map(({collection, ...chipProps}) => (
        <Chip
          key={getCollectionKey(collection)}
          onPress={() => browser.selectCollection(collection)}
          {...chipProps}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {flexGrow: 0, flexShrink: 0, marginTop: 6},
  content: {gap: 8, paddingHorizontal: SCREEN_MARGIN},
  chip: {justifyContent: 'center'},
  pill: {
    minHeight: 32,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: {flexShrink: 1, fontWeight: '500'},
}));

export default observer(ChipRow);
