import {ChangeSet, Text} from '@codemirror/state';
import {createChannel} from '../../src/editor/protocol/channel';
import {PALETTES} from '../../src/theme/palettes';

export const DOCUMENT_ID = 'sheet';

export const DEFAULT_APPEARANCE = {
  colors: PALETTES.default.light,
  elementColors: {},
  isDark: false,
  fontId: 'literata',
  size: 17,
  lineSpacing: 1.6,
  columnWidth: 68,
  isMotionReduced: false,
};

const DEFAULT_REQUEST_HANDLERS = {
  loadImage: () => ({status: 'missing'}),
  resolveLinks: ({links}) => links.map(() => true),
  suggestCompletions: () => [],
};

const POLL_INTERVAL_MS = 10;
const POLL_TIMEOUT_MS = 10000;

// Repeats `assertCondition` until it stops throwing, and returns its result.
export async function waitUntil(assertCondition) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

// The host's end of the bridge. It records every message and request, and keeps
// a replica of each document from the page's change sets.
export function createRecordingHost({postText, requestHandlers}) {
  const messages = [];
  const replicas = new Map();

  function updateReplica({documentId, baseRevision, changes}) {
    const {text, revision} = replicas.get(documentId);
    if (baseRevision !== revision) {
      throw new Error(
        `Revision gap: baseRevision=${baseRevision} revision=${revision}`,
      );
    }
    replicas.set(documentId, {
      text: ChangeSet.fromJSON(changes).apply(text),
      revision: revision + 1,
    });
  }

  const handlers = {
    ...DEFAULT_REQUEST_HANDLERS,
    ...requestHandlers,
    documentChanged: updateReplica,
  };
  const channel = createChannel({
    postText,
    handlers: new Proxy(handlers, {
      get: (_, type) => payload => {
        messages.push({type, payload});
        return handlers[type]?.(payload);
      },
    }),
  });

  function getMessages(type) {
    return messages
      .filter(message => message.type === type)
      .map(message => message.payload);
  }

  return {
    ...channel,
    messages,
    getMessages,
    getLastMessage: type => getMessages(type).at(-1),
    getRevision: (documentId = DOCUMENT_ID) =>
      replicas.get(documentId).revision,
    getReplicaText: (documentId = DOCUMENT_ID) =>
      replicas.get(documentId).text.toString(),

    // Opens and shows a document. Other options are fields of `editorState`.
    openDocument({
      documentId = DOCUMENT_ID,
      text = '',
      isReadOnly = false,
      ...editorState
    }) {
      replicas.set(documentId, {text: Text.of(text.split('\n')), revision: 0});
      channel.sendMessage('openDocument', {
        documentId,
        revision: 0,
        text,
        isReadOnly,
        editorState,
      });
      channel.sendMessage('showDocument', {documentId});
    },
  };
}
