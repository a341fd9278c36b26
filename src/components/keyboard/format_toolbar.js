import {observer} from 'mobx-react';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import IconButton from '../base/icon_button';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import CommandButton from '../header/command_button';
import ToolbarFrame from './toolbar_frame';

const HEADING_COMMAND_IDS = [1, 2, 3, 4, 5, 6].map(level => `heading${level}`);

// In order of use, since a phone shows only the first few.
const COMMAND_IDS = [
  'bold',
  'italic',
  'link',
  'bulletList',
  'task',
  'insertImage',
  'undo',
  'redo',
  'highlight',
  'strikethrough',
  'orderedList',
  'quote',
  'code',
  'table',
  'footnote',
  'tag',
  'outdent',
  'indent',
];

// The heading levels open in the bar itself: a menu would take the keyboard's focus.
function FormatToolbar() {
  const styles = useStyles();
  const {editor} = useStore();
  const [areLevelsShown, setAreLevelsShown] = useState(false);
  const {activeCommandIds, disabledCommandIds} = editor;

  function runCommand(commandId) {
    setAreLevelsShown(false);
    editor.runCommand(commandId);
  }

  return (
    <ToolbarFrame label="Formatting">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.buttons}>
        <IconButton
          icon={areLevelsShown ? 'chevron-left' : 'heading'}
          label="Heading"
          color="text"
          aria-expanded={areLevelsShown}
          isSelected={
            !areLevelsShown &&
            HEADING_COMMAND_IDS.some(id => activeCommandIds.includes(id))
          }
          onPress={() => setAreLevelsShown(!areLevelsShown)}
        />
        {(areLevelsShown ? HEADING_COMMAND_IDS : COMMAND_IDS).map(commandId => (
          <CommandButton
            key={commandId}
            commandId={commandId}
            color="text"
            isSelected={activeCommandIds.includes(commandId)}
            disabled={disabledCommandIds.includes(commandId)}
            onPress={() => runCommand(commandId)}
          />
        ))}
      </ScrollView>
      <View style={styles.fixedButtons}>
        <IconButton
          icon="keyboard-off"
          label="Hide keyboard"
          color="text"
          onPress={() => editor.blurEditor()}
        />
      </View>
    </ToolbarFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  buttons: {paddingHorizontal: 6},
  fixedButtons: {
    paddingHorizontal: 4,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));

export default observer(FormatToolbar);
