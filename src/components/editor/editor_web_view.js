import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {EDITOR_PAGE_HTML} from '../../editor/page_html';
import LocalWebView from '../base/local_web_view';
import {useStore} from '../base/store_context';

const SOURCE = {html: EDITOR_PAGE_HTML};

function EditorWebView() {
  const {editor} = useStore();
  const connectWebView = useCallback(
    webView =>
      editor.setWebView(
        webView && {
          postText: text => webView.postMessage(text),
          requestFocus: () => webView.requestFocus(),
        },
      ),
    [editor],
  );

  return (
    <LocalWebView
      key={editor.pageKey}
      ref={connectWebView}
      source={SOURCE}
      onMessage={event => editor.channel?.receiveText(event.nativeEvent.data)}
      onContentProcessDidTerminate={editor.remountPage}
      onRenderProcessGone={editor.remountPage}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      // CodeMirror scrolls inside the page.
      scrollEnabled={false}
      overScrollMode="never"
      // The appearance message already carries the system's text size.
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  // The pane's color shows until the page has its theme.
  webView: {flex: 1, backgroundColor: 'transparent'},
});

export default observer(EditorWebView);
