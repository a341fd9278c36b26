import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../base/store_context';
import KeyboardSafeView from '../keyboard/keyboard_safe_view';
import EditorCover from './editor_cover';
import EditorHeader from './editor_header';
import EditorWebView from './editor_web_view';
import FileBanner from './file_banner';

function EditorPane() {
  const {activeTab} = useStore().tabs;
  return (
    <KeyboardSafeView>
      {activeTab && <EditorHeader tab={activeTab} />}
      {activeTab && <FileBanner tab={activeTab} />}
      <View style={styles.page}>
        <EditorWebView />
        <EditorCover />
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});

export default observer(EditorPane);
