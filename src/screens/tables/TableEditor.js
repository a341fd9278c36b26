import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import ModalScreen from '../../components/base/modal_screen';
import {useStore} from '../../components/base/store_context';
import CloseButton from '../../components/header/close_button';
import TextButton from '../../components/header/text_button';
import TableGrid from '../../components/tables/table_grid';
import TableToolbar from '../../components/tables/table_toolbar';

function TableEditorScreen({navigation}) {
  const {tableEditor} = useStore();
  usePreventRemove(tableEditor.isModified, async ({data}) => {
    if (await tableEditor.confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <ModalScreen
      title="Table"
      isWide
      leading={<CloseButton label="Cancel" />}
      trailing={
        <TextButton label="Save" isPrimary onPress={tableEditor.saveTable} />
      }>
      <TableGrid />
      <TableToolbar />
    </ModalScreen>
  );
}

export default observer(TableEditorScreen);
