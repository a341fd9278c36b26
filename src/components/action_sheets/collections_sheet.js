import {observer} from 'mobx-react';
import {View} from 'react-native';
import ActionSheet, {FlatList, SheetManager} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_HEIGHT} from '../../theme/metrics';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import HeaderBar from '../header/header_bar';
import TextButton from '../header/text_button';
import CollectionList from '../library/collection_list';

export const COLLECTIONS_SHEET_ID = 'collections';

const MAX_WIDTH = 560;
const MAX_HEIGHT = 820;
// The Library's top bar stays in view above the drag indicator.
const TOP_CLEARANCE = HEADER_HEIGHT + 10;

export function showCollections() {
  SheetManager.show(COLLECTIONS_SHEET_ID);
}

function hideCollections() {
  return SheetManager.hide(COLLECTIONS_SHEET_ID);
}

function CollectionsSheet() {
  const styles = useStyles();
  const {layout, library} = useStore();
  const insets = useSafeAreaInsets();
  const width = Math.min(layout.windowWidth, MAX_WIDTH);
  const height = Math.min(
    layout.windowHeight - insets.top - TOP_CLEARANCE,
    MAX_HEIGHT,
  );
  return (
    <ActionSheet
      gestureEnabled
      animated={!layout.isMotionReduced}
      defaultOverlayOpacity={0.45}
      // The list scrolls under the home bar.
      safeAreaInsets={{...insets, bottom: 0}}
      useBottomSafeAreaPadding={false}
      // The library reads this object's properties, so it cannot be an array.
      containerStyle={{...styles.sheet, width}}
      indicatorStyle={styles.indicator}>
      <View onAccessibilityEscape={hideCollections} style={{height}}>
        <HeaderBar
          title={library.name}
          trailing={
            <TextButton label="Done" isPrimary onPress={hideCollections} />
          }
        />
        <CollectionList
          ListComponent={FlatList}
          hasCards
          closeList={hideCollections}
        />
      </View>
    </ActionSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.canvas,
  },
  indicator: {
    width: 36,
    height: 5,
    marginBottom: 0,
    backgroundColor: colors.border,
  },
}));

export default observer(CollectionsSheet);
