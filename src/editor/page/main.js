import './page.css';
import {createChannel} from '../protocol/channel';
import {createEditorHandlers} from './handlers';
import {reportNativeSelection} from './view/native_selection';

const handlers = {};
const host = createChannel({
  postText: text => window.ReactNativeWebView.postMessage(text),
  handlers,
});
Object.assign(handlers, createEditorHandlers(host, document.body));

// The capture phase at the window also sees the events that Android
// dispatches on the document, exactly once and whether or not they bubble.
window.addEventListener(
  'message',
  event => {
    reportNativeSelection();
    host.receiveText(event.data);
  },
  true,
);

// Links open through the host. A navigation would unload the editor.
document.addEventListener(
  'click',
  event => {
    if (event.target.closest('a')) {
      event.preventDefault();
    }
  },
  true,
);
document.addEventListener('drop', event => event.preventDefault());

host.sendMessage('ready');
