import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {getCollectionKey} from '../../stores/browsing/collections';
import {useBackButton} from '../base/back_button_handler';
import {useStore} from '../base/store_context';
import DeletedSheetList from '../deleted_sheets/deleted_sheet_list';
import KeyboardSafeView from '../keyboard/keyboard_safe_view';
import SearchBar from '../search/search_bar';
import SearchResults from '../search/search_results';
import ChipRow from './chip_row';
import LibraryHeader from './library_header';
import NewSheetButton from './new_sheet_button';
import ScanNotice from './scan_notice';
import SheetList from './sheet_list';

function LibraryPane() {
  const {browser, layout, navigation, search} = useStore();
  const {hasSheets, collection} = browser;
  const collectionKey = getCollectionKey(collection);
  const isDeletedList = collection.kind === 'deleted';
  const isBrowsing = !search.isActive;
  const hasChips =
    !layout.hasTreeColumn &&
    (hasSheets || browser.chips.length > 0) &&
    isBrowsing;

  // On a phone, Back from the editor belongs to the editor.
  useBackButton(
    isBrowsing &&
      browser.parentCollection !== null &&
      !layout.isEditorVisible &&
      navigation.currentScreenName === 'Workspace',
    browser.selectParentCollection,
  );

  return (
    <View style={styles.fill}>
      {isBrowsing && <LibraryHeader hasSheets={hasSheets} />}
      {(hasSheets || search.isActive) && <SearchBar />}
      {hasChips && <ChipRow key={collectionKey} />}
      {!isDeletedList && <ScanNotice />}
      {search.isActive && (
        <KeyboardSafeView>
          <SearchResults />
        </KeyboardSafeView>
      )}
      {isBrowsing && (
        <View style={styles.fill}>
          {isDeletedList ? (
            <DeletedSheetList />
          ) : (
            <SheetList key={`${collectionKey}:${browser.sortOrder}`} />
          )}
        </View>
      )}
      {isBrowsing && hasSheets && !layout.isTablet && (
        <NewSheetButton isFloating />
      )}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});

export default observer(LibraryPane);
