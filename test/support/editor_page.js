import {EDITOR_PAGE_HTML} from '../../src/editor/page_html';
import {
  createRecordingHost,
  DEFAULT_APPEARANCE,
  DOCUMENT_ID,
  waitUntil,
} from './editor_host';

export {DEFAULT_APPEARANCE, DOCUMENT_ID, waitUntil};

export const PHONE_VIEWPORT = {width: 390, height: 700};
export const TABLET_VIEWPORT = {width: 1000, height: 700};

// Loads the real editor page in a new Playwright page, with a recording host.
//
// Options other than those named are for the first document: `text`,
// `isReadOnly` and the fields of `editorState` (`view`, `cursorOffset`, ...).
// `requestHandlers` answers loadImage, resolveLinks and suggestCompletions.
export async function openEditorPage(
  browser,
  {
    appearance,
    requestHandlers,
    viewport = PHONE_VIEWPORT,
    contextOptions,
    ...documentOptions
  } = {},
) {
  const page = await browser.newPage({viewport, ...contextOptions});
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });

  let delivery = Promise.resolve();
  function postText(text) {
    delivery = delivery
      .then(() =>
        page.evaluate(data => {
          window.dispatchEvent(new MessageEvent('message', {data}));
        }, text),
      )
      .catch(error => errors.push(error.message));
  }
  const host = createRecordingHost({postText, requestHandlers});
  await page.exposeFunction('postToHost', text => {
    try {
      host.receiveText(text);
    } catch (error) {
      errors.push(error.message);
    }
  });
  await page.evaluate('window.ReactNativeWebView = {postMessage: postToHost}');
  await page.setContent(EDITOR_PAGE_HTML);

  // Resolves once the page has handled every message and drawn the result.
  async function waitForRender() {
    await delivery;
    await page.evaluate(`(async () => {
      await new Promise(requestAnimationFrame);
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    })()`);
  }

  async function sendMessage(type, payload) {
    host.sendMessage(type, payload);
    await waitForRender();
  }

  const editor = {
    page,
    host,
    // Uncaught exceptions, console errors and revision gaps.
    errors,
    waitForRender,
    sendMessage,
    sendRequest: host.sendRequest,
    getMessages: host.getMessages,
    getLastMessage: host.getLastMessage,
    getReplicaText: host.getReplicaText,
    runCommand: commandId => sendMessage('runCommand', {commandId}),
    focusEditor: () => sendMessage('focusEditor'),

    async openDocument(options) {
      host.openDocument(options);
      await waitForRender();
    },

    async getText(documentId = DOCUMENT_ID) {
      return (await host.sendRequest('getText', {documentId})).text;
    },

    setViewOptions: options =>
      sendMessage('setViewOptions', {documentId: DOCUMENT_ID, ...options}),

    selectRange: (from, to = from) =>
      sendMessage('revealRange', {
        documentId: DOCUMENT_ID,
        from,
        to,
        alignment: 'center',
      }),

    async closePage() {
      host.closeChannel();
      await delivery;
      await page.close();
    },
  };

  host.sendMessage('setAppearance', {...DEFAULT_APPEARANCE, ...appearance});
  await editor.openDocument(documentOptions);
  return editor;
}
