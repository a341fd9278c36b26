import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useBackButton} from '../base/back_button_handler';
import IconButton from '../base/icon_button';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import ResizeHandles from '../images/resize_handles';
import KeyboardSafeView from '../keyboard/keyboard_safe_view';
import EditorCover from './editor_cover';
import EditorToolbar from './editor_toolbar';
import EditorWebView from './editor_web_view';
import FileBanner from './file_banner';
import PhoneHeader from './phone_header';
import TabletHeader from './tablet_header';

function EditorPane() {
  const styles = useStyles();
  const {editor, layout, navigation, tabs} = useStore();
  const {activeTab} = tabs;
  const Header = layout.isTablet ? TabletHeader : PhoneHeader;
  useBackButton(
    editor.canGoBack && navigation.currentScreenName === 'Workspace',
    editor.goBack,
  );

  return (
    <KeyboardSafeView>
      {activeTab && !layout.isComposing && <Header tab={activeTab} />}
      {activeTab && <FileBanner tab={activeTab} />}
      <View style={styles.page}>
        <EditorWebView />
        <ResizeHandles />
        <EditorCover />
        {layout.isComposing && (
          <IconButton
            icon="minimize-2"
            label="Leave Composition"
            size={18}
            color="secondaryText"
            onPress={() => editor.runCommand('toggleComposition')}
            style={styles.leaveButton}
          />
        )}
      </View>
      <EditorToolbar />
    </KeyboardSafeView>
  );
}

const useStyles = createStylesHook(colors => ({
  page: {flex: 1, overflow: 'hidden'},
  leaveButton: {
    position: 'absolute',
    top: 4,
    right: 4,
    borderRadius: 22,
    backgroundColor: colors.background,
  },
}));

export default observer(EditorPane);
