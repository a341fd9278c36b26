import {isolateHistory} from '@codemirror/commands';
import {StateEffect} from '@codemirror/state';
import {ViewPlugin} from '@codemirror/view';
import {documentContext} from '../../context';
import {tapTarget} from '../taps';
import {createResizeChanges} from './image_resize';
import {getImageProps, restoreImageWidth} from './image_widget';

const SELECTABLE_SELECTOR = '.md-image[data-status="loaded"]:not(.md-table *)';
const PLACEHOLDER_SELECTOR = '.md-image-placeholder:not(.md-table *)';
const NO_SELECTION = {rectangle: null, maxWidth: 0};

// Its value is the start offset of the image, or null.
const selectImage = StateEffect.define();

function getImageRange(view, element) {
  const from = view.posAtDOM(element);
  return {from, to: from + getImageProps(element).length};
}

function measureSelection(element) {
  const {x, y, width, height} = element.getBoundingClientRect();
  const line = element.closest('.cm-line');
  const indent = parseFloat(getComputedStyle(line).paddingInlineStart);
  return {
    rectangle: {x, y, width, height},
    maxWidth: line.clientWidth - indent,
  };
}

class ImageSelection {
  constructor(view) {
    this.view = view;
    this.host = view.state.facet(documentContext).host;
    this.offset = null;
    this.element = null;
    this.reportedSelection = NO_SELECTION;
  }

  update(update) {
    if (update.docChanged || update.selectionSet) {
      this.offset = null;
    }
    for (const effect of update.transactions.flatMap(({effects}) => effects)) {
      if (effect.is(selectImage)) {
        this.offset = effect.value;
      }
    }
    this.scheduleReport();
  }

  findElement() {
    return [...this.view.dom.querySelectorAll(SELECTABLE_SELECTOR)].find(
      element => this.view.posAtDOM(element) === this.offset,
    );
  }

  scheduleReport() {
    if (this.offset === null && !this.element) {
      return;
    }
    this.view.requestMeasure({
      key: this,
      read: () => {
        const element = this.findElement() ?? null;
        return {
          element,
          selection: element ? measureSelection(element) : NO_SELECTION,
        };
      },
      write: ({element, selection}) => this.reportSelection(element, selection),
    });
  }

  reportSelection(element, selection) {
    if (this.element && this.element !== element) {
      this.element.classList.remove('is-selected');
      restoreImageWidth(this.element);
    }
    element?.classList.add('is-selected');
    this.element = element;
    if (JSON.stringify(selection) !== JSON.stringify(this.reportedSelection)) {
      this.reportedSelection = selection;
      this.host.sendMessage('imageSelectionChanged', selection);
    }
  }

  destroy() {
    this.offset = null;
    this.reportSelection(null, NO_SELECTION);
  }
}

const imageSelectionPlugin = ViewPlugin.fromClass(ImageSelection, {
  eventObservers: {
    scroll() {
      this.scheduleReport();
    },
  },
});

// The cursor goes after the image, where Backspace deletes it.
function handleImageTap(view, element) {
  if (!view.state.readOnly) {
    const {from, to} = getImageRange(view, element);
    view.dispatch({selection: {anchor: to}, effects: selectImage.of(from)});
  }
}

// The cursor goes inside the markup, which shows it for correction.
function handlePlaceholderTap(view, placeholder) {
  const {to} = getImageRange(view, placeholder.parentElement);
  const closingLength = getImageProps(placeholder.parentElement).isWikiEmbed
    ? 2
    : 1;
  view.focus();
  view.dispatch({selection: {anchor: to - closingLength}});
}

export const imageSelection = [
  imageSelectionPlugin,
  tapTarget.of({selector: SELECTABLE_SELECTOR, handleTap: handleImageTap}),
  tapTarget.of({
    selector: PLACEHOLDER_SELECTOR,
    handleTap: handlePlaceholderTap,
  }),
];

export function previewImageWidth(view, {width}) {
  const plugin = view.plugin(imageSelectionPlugin);
  const element = plugin?.findElement();
  if (element) {
    element.style.width = `${width}px`;
    plugin.scheduleReport();
  }
}

export function commitImageWidth(view, {width}) {
  const element = view.plugin(imageSelectionPlugin)?.findElement();
  if (!element) {
    return;
  }
  const range = getImageRange(view, element);
  const changes = createResizeChanges(view.state, range, {
    ...getImageProps(element),
    width: Math.round(width),
  });
  view.dispatch({
    changes,
    selection: {anchor: range.from + changes[0].insert.length},
    effects: selectImage.of(range.from),
    annotations: isolateHistory.of('full'),
  });
}

export function clearImageSelection(view) {
  view.dispatch({effects: selectImage.of(null)});
}
