import {observer} from 'mobx-react';
import {useStore} from '../base/store_context';
import FindBar from '../find/find_bar';
import ImageToolbar from '../images/image_toolbar';
import FormatToolbar from '../keyboard/format_toolbar';

// The one bar under the text. A phone shows FormatToolbar only with the focus.
function EditorToolbar() {
  const {editor, find, images, layout} = useStore();
  if (editor.shownTab === null) {
    return null;
  }
  const {isReadOnly} = editor.shownTab.session;
  if (find.isOpen) {
    return <FindBar isReadOnly={isReadOnly} />;
  }
  if (images.hasSelection) {
    return <ImageToolbar />;
  }
  const isFormatting =
    (layout.isTablet || editor.hasFocus) && !layout.isComposing && !isReadOnly;
  return isFormatting ? <FormatToolbar /> : null;
}

export default observer(EditorToolbar);
