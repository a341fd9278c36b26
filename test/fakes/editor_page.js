import {EditorState} from '@codemirror/state';
import {createChannel} from '../../src/editor/protocol/channel';

// The editor page without a DOM: it keeps documents and revisions as the protocol
// says, and records every other message. The real page is tested in a browser.
export function createFakeEditorPage() {
  const messages = [];
  const documents = new Map();
  let channel = null;
  let shownDocumentId = null;

  function dispatchChanges(
    documentId,
    transactionSpec,
    {isDelivered = true} = {},
  ) {
    const pageDocument = documents.get(documentId);
    const transaction = pageDocument.state.update(transactionSpec);
    const baseRevision = pageDocument.revision++;
    pageDocument.state = transaction.state;
    if (isDelivered) {
      const changes = transaction.changes.toJSON();
      channel.sendMessage('documentChanged', {
        documentId,
        baseRevision,
        changes,
      });
    }
  }

  const handlers = {
    openDocument({documentId, revision, text, isReadOnly}) {
      const state = EditorState.create({doc: text});
      documents.set(documentId, {state, revision, isReadOnly});
    },
    showDocument({documentId}) {
      shownDocumentId = documentId;
    },
    closeDocument({documentId}) {
      documents.delete(documentId);
    },
    applyChanges({documentId, expectedRevision, changes}) {
      const isApplied = documents.get(documentId).revision === expectedRevision;
      if (isApplied) {
        dispatchChanges(documentId, {changes});
      }
      return {isApplied};
    },
    getText({documentId}) {
      const {state, revision} = documents.get(documentId);
      return {text: state.doc.toString(), revision};
    },
  };

  const getShownDocument = () => documents.get(shownDocumentId);
  const getMessages = type =>
    messages
      .filter(message => message.type === type)
      .map(({payload}) => payload);

  return {
    // Starts a new page, as a new web view does.
    loadPage(postText) {
      documents.clear();
      channel = createChannel({
        postText,
        handlers: new Proxy(handlers, {
          get: (_handlers, type) => payload => {
            messages.push({type, payload});
            return handlers[type]?.(payload);
          },
        }),
      });
      channel.sendMessage('ready');
      return channel;
    },

    getMessages,
    getLastMessage: type => getMessages(type).at(-1),
    getText: () => getShownDocument()?.state.doc.toString() ?? null,
    getRevision: () => getShownDocument().revision,
    isReadOnly: () => getShownDocument().isReadOnly,

    // `options.isDelivered: false` loses the message, leaving a revision gap.
    editText(changes, options) {
      dispatchChanges(shownDocumentId, {changes}, options);
    },

    appendText(insert, options) {
      const from = getShownDocument().state.doc.length;
      dispatchChanges(shownDocumentId, {changes: {from, insert}}, options);
    },

    // Messages and requests to the host, about the shown document.
    sendMessage: (type, payload) => channel.sendMessage(type, payload),
    sendDocumentMessage: (type, payload) =>
      channel.sendMessage(type, {documentId: shownDocumentId, ...payload}),
    sendDocumentRequest: (type, payload) =>
      channel.sendRequest(type, {documentId: shownDocumentId, ...payload}),
  };
}
