import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RETENTION_DAY_COUNT} from '../../files/saving/deleted_files';
import {SCREEN_MARGIN} from '../../theme/metrics';
import EmptyState from '../base/empty_state';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import {CARD_GAP} from '../cells/list_card';
import TextButton from '../header/text_button';
import DeletedSheetCard from './deleted_sheet_card';

function renderSheet({item}) {
  return (
    <View style={styles.cell}>
      <DeletedSheetCard sheet={item} />
    </View>
  );
}

function DeletedSheetList() {
  const {deletedSheets} = useStore();
  const insets = useSafeAreaInsets();
  if (deletedSheets.count === 0) {
    return (
      <EmptyState
        icon="rotate-ccw"
        title="Nothing deleted"
        message={`A sheet deleted here or on another device can be restored for ${RETENTION_DAY_COUNT} days.`}
      />
    );
  }
  return (
    <FlashList
      data={deletedSheets.sheets}
      keyExtractor={sheet => String(sheet.id)}
      renderItem={renderSheet}
      contentContainerStyle={{paddingBottom: insets.bottom + SCREEN_MARGIN}}
      ListHeaderComponent={
        <View style={styles.header}>
          <Label variant="caption" color="secondaryText" style={styles.note}>
            Kept for {RETENTION_DAY_COUNT} days
          </Label>
          <TextButton
            label="Remove All"
            onPress={deletedSheets.confirmRemovalOfAll}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN + 4,
    paddingRight: 8,
  },
  note: {flex: 1},
  cell: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP},
});

export default observer(DeletedSheetList);
