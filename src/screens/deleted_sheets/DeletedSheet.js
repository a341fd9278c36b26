import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/base/button';
import Label from '../../components/base/label';
import ModalBody from '../../components/base/modal_body';
import ModalScreen from '../../components/base/modal_screen';
import {useIsWindowShort} from '../../components/base/short_window';
import {useStore} from '../../components/base/store_context';
import TextCard from '../../components/comparison/text_card';
import {listDeletionDetails} from '../../components/deleted_sheets/deleted_sheet_card';
import CloseButton from '../../components/header/close_button';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {getSheetName} from '../../utils/paths';

function DeletedSheetScreen() {
  const {deletedSheets, library} = useStore();
  const {previewedSheet: sheet, isRestoring} = deletedSheets;
  const isWindowShort = useIsWindowShort();
  return (
    <ModalScreen title={getSheetName(sheet.path)} leading={<CloseButton />}>
      <ModalBody>
        <Label
          variant="caption"
          color="secondaryText"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.details}>
          {listDeletionDetails(sheet, library.name).join(' · ')}
        </Label>
        <TextCard text={sheet.text} />
        <View style={[styles.buttons, isWindowShort && styles.row]}>
          <Button
            label="Restore"
            icon="rotate-ccw"
            isBusy={isRestoring}
            onPress={() => deletedSheets.restoreDeletedSheet(sheet)}
            style={isWindowShort && styles.rowButton}
          />
          <Button
            label="Remove for Good"
            variant="destructive"
            disabled={isRestoring}
            onPress={() => deletedSheets.confirmRemoval(sheet)}
            style={isWindowShort && styles.rowButton}
          />
        </View>
      </ModalBody>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  details: {marginTop: -8, textAlign: 'center'},
  buttons: {gap: 8},
  row: {flexDirection: 'row-reverse'},
  rowButton: {flex: 1},
});

export default observer(DeletedSheetScreen);
