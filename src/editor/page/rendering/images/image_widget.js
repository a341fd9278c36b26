import {logException} from '@codemirror/view';
import {formatMegabytes, MAX_IMAGE_SIZE} from '../../../../utils/limits';
import {createElement, createTextElement, PropsWidget} from '../dom';
import {getCachedImage, loadImage, markImagesStale} from './image_cache';
import './images.css';

const MAX_CAPTION_LENGTH = 200;
const PLACEHOLDER_TITLES = {
  loading: 'Loading picture…',
  failed: 'Couldn’t load this picture',
  missing: 'Picture not found',
  remote: 'Online picture not loaded',
  tooLarge: 'Picture too large',
  unsupported: 'Picture format not supported',
};

// Maps an element to the {widget, result} that it shows.
const contentsByElement = new WeakMap();

function createPlaceholder({status, size}, {source}) {
  const detail =
    status === 'tooLarge'
      ? `${formatMegabytes(size)}; the limit is ${formatMegabytes(
          MAX_IMAGE_SIZE,
        )}`
      : source.slice(0, MAX_CAPTION_LENGTH);
  const element = createElement('span', 'md-image-placeholder');
  element.append(
    createTextElement(PLACEHOLDER_TITLES[status], 'md-image-title'),
    createTextElement(detail, 'md-image-detail'),
  );
  return element;
}

function showResult(element, result) {
  const contents = contentsByElement.get(element);
  const {props} = contents.widget;
  contents.result = result;
  element.dataset.status = result.status;
  if (result.status !== 'loaded') {
    element.style.width = '';
    element.replaceChildren(createPlaceholder(result, props));
    return;
  }
  const {url, width, height} = result;
  element.style.width = `${props.width ?? width}px`;
  element.replaceChildren(
    createElement('img', '', {
      src: url,
      alt: props.alt,
      width,
      height,
      draggable: false,
    }),
  );
}

async function refreshElement(view, element) {
  const {props} = contentsByElement.get(element).widget;
  const result = await loadImage(view.state, props).catch(error => {
    logException(view.state, error);
    return {status: 'failed'};
  });
  if (result !== contentsByElement.get(element).result) {
    showResult(element, result);
    view.requestMeasure();
  }
}

// `props` is {source, alt, width, isWikiEmbed, length}; `length` is that of the
// markup.
export class ImageWidget extends PropsWidget {
  toDOM(view) {
    const element = createElement('span', 'md-image');
    contentsByElement.set(element, {widget: this});
    showResult(
      element,
      getCachedImage(view.state, this.props) ?? {status: 'loading'},
    );
    refreshElement(view, element);
    return element;
  }

  // A resize keeps the element, so the image doesn't blink.
  updateDOM(element) {
    const contents = contentsByElement.get(element);
    const {source, alt, isWikiEmbed, width} = this.props;
    const previous = contents.widget.props;
    if (
      contents.result.status !== 'loaded' ||
      previous.source !== source ||
      previous.alt !== alt ||
      previous.isWikiEmbed !== isWikiEmbed
    ) {
      return false;
    }
    contents.widget = this;
    element.style.width = `${width ?? contents.result.width}px`;
    return true;
  }
}

export function getImageProps(element) {
  return contentsByElement.get(element).widget.props;
}

// Undoes a previewed width.
export function restoreImageWidth(element) {
  contentsByElement.get(element).widget.updateDOM(element);
}

export function invalidateImages(view) {
  markImagesStale();
  for (const element of view.dom.querySelectorAll('.md-image')) {
    refreshElement(view, element);
  }
}
