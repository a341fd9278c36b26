import {observer} from 'mobx-react';
import {View} from 'react-native';
import ActionSheet, {FlatList, SheetManager} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import HeaderBar from '../header/header_bar';
import TextButton from '../header/text_button';
import CollectionList from '../library/collection_list';

export const COLLECTIONS_SHEET_ID = 'collections';

const HEIGHT_RATIO = 0.8;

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
  return (
    <ActionSheet
      gestureEnabled
      animated={!layout.isMotionReduced}
      defaultOverlayOpacity={0.45}
      safeAreaInsets={insets}
      useBottomSafeAreaPadding={false}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}>
      <View
        onAccessibilityEscape={hideCollections}
        style={{height: layout.windowHeight * HEIGHT_RATIO}}>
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
    maxWidth: 560,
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
