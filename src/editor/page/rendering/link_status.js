import {logException, ViewPlugin} from '@codemirror/view';
import {isSheetLink} from '../../../markdown/link_resolution';
import {documentContext} from '../context';
import {refreshViewport} from './viewport_plugin';

// Maps a documentContext to the status of each link, keyed by the link's JSON.
const statusesByDocument = new WeakMap();
// A status from an earlier generation still shows while it is requested again.
let generation = 0;

function getStatuses(state) {
  const context = state.facet(documentContext);
  if (!statusesByDocument.has(context)) {
    statusesByDocument.set(context, {byKey: new Map(), queuedKeys: new Set()});
  }
  return statusesByDocument.get(context);
}

// Returns the last known answer, and queues a request if it is out of date.
export function isLinkUnresolved(state, link) {
  if (!isSheetLink(link)) {
    return false;
  }
  const {byKey, queuedKeys} = getStatuses(state);
  const key = JSON.stringify(link);
  const status = byKey.get(key) ?? {isResolved: true};
  if (status.generation !== generation) {
    byKey.set(key, {...status, generation});
    queuedKeys.add(key);
  }
  return !status.isResolved;
}

// Table cells are not decorations, so their links are updated in the DOM.
function refreshLinks(view) {
  for (const element of view.dom.querySelectorAll('.md-table [data-link]')) {
    const link = JSON.parse(element.dataset.link);
    element.classList.toggle(
      'md-unresolved',
      isLinkUnresolved(view.state, link),
    );
  }
  refreshViewport(view);
}

async function resolveQueuedLinks(view) {
  const context = view.state.facet(documentContext);
  const {byKey, queuedKeys} = getStatuses(view.state);
  const keys = [...queuedKeys];
  if (keys.length === 0) {
    return;
  }
  queuedKeys.clear();
  const results = await context.host.sendRequest('resolveLinks', {
    documentId: context.documentId,
    links: keys.map(key => JSON.parse(key)),
  });
  const hasChanged = keys.some(
    (key, index) => byKey.get(key).isResolved !== results[index],
  );
  keys.forEach((key, index) => {
    byKey.get(key).isResolved = results[index];
  });
  if (hasChanged && view.state.facet(documentContext) === context) {
    refreshLinks(view);
  }
}

export const linkResolution = ViewPlugin.define(view => {
  // The microtask runs once the update has rendered its links.
  function scheduleResolution() {
    queueMicrotask(() =>
      resolveQueuedLinks(view).catch(error => logException(view.state, error)),
    );
  }
  scheduleResolution();
  return {update: scheduleResolution};
});

export function invalidateLinks(view) {
  generation++;
  refreshLinks(view);
}
