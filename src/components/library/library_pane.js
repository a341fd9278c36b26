import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import Button from '../base/button';
import EmptyState from '../base/empty_state';
import Row from '../base/row';
import {useStore} from '../base/store_context';

function LibraryPane() {
  const {catalog, library, organizer, tabs} = useStore();
  const newSheetButton = (
    <Button
      label="New sheet"
      icon="square-pen"
      onPress={() => organizer.promptForNewSheet('')}
    />
  );
  if (catalog.sheets.length === 0) {
    return (
      <EmptyState
        icon="feather"
        title="No sheets yet"
        message={`Each sheet is a plain Markdown file in your ${library.name} folder.`}>
        {newSheetButton}
      </EmptyState>
    );
  }
  return (
    <>
      {newSheetButton}
      <FlashList
        data={catalog.sheets}
        keyExtractor={sheet => sheet.path}
        renderItem={({item}) => (
          <Row
            title={item.name}
            aria-label={item.name}
            onPress={() => tabs.openSheet(item.path)}
          />
        )}
      />
    </>
  );
}

export default observer(LibraryPane);
