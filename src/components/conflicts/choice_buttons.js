import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import Button from '../base/button';
import {useStore} from '../base/store_context';
import {COLUMN_GAP} from './side_by_side';

// Keep Mine and Keep Theirs each sit below their text.
function ChoiceButtons({isOneRow}) {
  const {conflicts} = useStore();
  const {pendingChoice} = conflicts;
  const renderButton = (choice, label, style) => (
    <Button
      label={label}
      variant={choice === 'both' ? 'primary' : 'secondary'}
      isBusy={pendingChoice === choice}
      disabled={pendingChoice !== null && pendingChoice !== choice}
      onPress={() => conflicts.resolveConflict(choice)}
      style={style}
    />
  );
  return (
    <View style={styles.buttons}>
      <View style={styles.row}>
        {renderButton('mine', 'Keep Mine', styles.rowButton)}
        {isOneRow && renderButton('both', 'Keep Both', styles.rowButton)}
        {renderButton('theirs', 'Keep Theirs', styles.rowButton)}
      </View>
      {!isOneRow && renderButton('both', 'Keep Both')}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: COLUMN_GAP},
  row: {flexDirection: 'row', gap: COLUMN_GAP},
  rowButton: {flex: 1},
});

export default observer(ChoiceButtons);
