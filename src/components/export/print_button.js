import {observer} from 'mobx-react';
import IconButton from '../base/icon_button';
import {useStore} from '../base/store_context';

function PrintButton() {
  const exportStore = useStore().export;
  return (
    <IconButton
      icon="printer"
      label="Print"
      disabled={!exportStore.canExport}
      onPress={() => exportStore.printDocument()}
    />
  );
}

export default observer(PrintButton);
