import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import SegmentedControl from '../base/segmented_control';
import Stepper from '../base/stepper';
import {useStore} from '../base/store_context';
import ToolbarFrame from '../keyboard/toolbar_frame';

const ALIGNMENT_OPTIONS = [
  {value: 'left', label: 'Align left', icon: 'text-align-start'},
  {value: 'center', label: 'Align centre', icon: 'text-align-center'},
  {value: 'right', label: 'Align right', icon: 'text-align-end'},
];

function TableToolbar() {
  const {tableEditor} = useStore();
  const {rows, alignments, activeColumnIndex} = tableEditor;
  return (
    <ToolbarFrame label="Table" style={styles.bar}>
      <Stepper
        text="Row"
        minusButton={{
          label: 'Remove row',
          disabled: rows.length === 1,
          onPress: () => tableEditor.removeRow(),
        }}
        plusButton={{label: 'Add row', onPress: () => tableEditor.addRow()}}
      />
      <Stepper
        text="Column"
        minusButton={{
          label: 'Remove column',
          disabled: alignments.length === 1,
          onPress: () => tableEditor.removeColumn(),
        }}
        plusButton={{
          label: 'Add column',
          onPress: () => tableEditor.addColumn(),
        }}
      />
      <SegmentedControl
        label="Column alignment"
        options={ALIGNMENT_OPTIONS}
        value={alignments[activeColumnIndex] ?? 'left'}
        onChange={tableEditor.setAlignment}
      />
    </ToolbarFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 4,
  },
});

export default observer(TableToolbar);
