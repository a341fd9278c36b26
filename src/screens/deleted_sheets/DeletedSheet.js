import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import Button from '../../components/base/button';
import Label from '../../components/base/label';
import ModalScreen from '../../components/base/modal_screen';
import {useStore} from '../../components/base/store_context';
import Touchable from '../../components/base/touchable';
import ModalBody from '../../components/comparison/modal_body';
import TextCard from '../../components/comparison/text_card';
import {listDeletionDetails} from '../../components/deleted_sheets/deleted_sheet_card';
import CloseButton from '../../components/header/close_button';
import {getSheetName} from '../../utils/paths';

function DeletedSheetScreen() {
  const {deletedSheets, library} = useStore();
  const {previewedSheet: sheet, isRestoring} = deletedSheets;
  return (
    <ModalScreen title={getSheetName(sheet.path)} leading={<CloseButton />}>
      <ModalBody>
        <Label
          variant="caption"
          color="secondaryText"
          numberOfLines={2}
          style={styles.details}>
          {listDeletionDetails(sheet, library.name).join(' · ')}
        </Label>
        <TextCard text={sheet.text} />
        <Button
          label="Restore"
          icon="rotate-ccw"
          isBusy={isRestoring}
          onPress={() => deletedSheets.restoreDeletedSheet(sheet)}
        />
        <Touchable
          disabled={isRestoring}
          onPress={() => deletedSheets.confirmRemoval(sheet)}
          style={styles.removal}>
          <Label variant="action" color="danger">
            Remove for Good
          </Label>
        </Touchable>
      </ModalBody>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  details: {marginTop: -8, textAlign: 'center'},
  removal: {alignItems: 'center', justifyContent: 'center', marginVertical: -4},
});

export default observer(DeletedSheetScreen);
