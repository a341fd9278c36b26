import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {RefreshControl, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../../theme/metrics';
import SectionTitle from '../base/section_title';
import {useStore} from '../base/store_context';
import {useTheme} from '../base/theme_context';
import SheetCell from '../cells/sheet_cell';
import EmptyCollection from './empty_collection';
import {NEW_SHEET_BUTTON_SIZE} from './new_sheet_button';

function getItemType(item) {
  return item.sectionTitle === undefined ? 'sheet' : 'title';
}

function getItemKey(item) {
  return item.sectionTitle ?? item.path;
}

function renderItem({item}) {
  return getItemType(item) === 'sheet' ? (
    <SheetCell sheet={item} />
  ) : (
    <SectionTitle style={styles.title}>{item.sectionTitle}</SectionTitle>
  );
}

function SheetList() {
  const {browser, layout} = useStore();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const buttonClearance = layout.isTablet
    ? 0
    : NEW_SHEET_BUTTON_SIZE + SCREEN_MARGIN;
  const paddingBottom = insets.bottom + buttonClearance + SCREEN_MARGIN;

  if (browser.listItems.length === 0) {
    return <EmptyCollection />;
  }
  return (
    <FlashList
      data={browser.listItems}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      // A saved sheet moves to the top, and the list must not follow it.
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={
        <RefreshControl
          refreshing={browser.isRefreshing}
          onRefresh={() => browser.refreshLibrary()}
          tintColor={colors.secondaryText}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      contentContainerStyle={{paddingHorizontal: SCREEN_MARGIN, paddingBottom}}
    />
  );
}

const styles = StyleSheet.create({title: {paddingTop: 10}});

export default observer(SheetList);
