import {isDocument} from 'domhandler';
import {DomUtils} from 'htmlparser2';
import {FolderAccess} from '../../files/errors';
import {loadImage} from '../../files/images/load_image';
import {parseImageWidth} from '../../markdown/images';
import {decodeUrlPart} from '../../markdown/urls';
import {getParentPath} from '../../utils/paths';
import {createElement, getContentChildren} from './dom';
import {readImageGeometry} from './image_geometry';

function isOnlyChild(node) {
  return getContentChildren(node.parent).length === 1;
}

// The paragraph that holds nothing but `element`, possibly inside a link.
function findEnclosingFigure(element) {
  const node =
    element.parent.name === 'a' && isOnlyChild(element)
      ? element.parent
      : element;
  return node.parent.name === 'p' && isOnlyChild(node) ? node.parent : null;
}

// An <img> on a line of its own is in no paragraph.
function wrapInParagraph(element) {
  const paragraph = createElement('p');
  DomUtils.replaceElement(element, paragraph);
  DomUtils.appendChild(paragraph, element);
}

function getImageName({src = '', alt}) {
  return src === '' || src.startsWith('data:')
    ? alt || 'Unnamed picture'
    : decodeUrlPart(src);
}

function replaceWithPlaceholder(element) {
  const {alt} = element.attribs;
  const label = alt ? `[Picture: ${alt}]` : '[Picture]';
  DomUtils.replaceElement(element, createElement('em', {}, [label]));
}

// `officeImageTypes` lists the MIME types that a Word or RTF file can hold, and
// is absent for the formats that a browser engine draws.
export function createImageEmbedder({
  libraryFiles,
  findAttachment,
  officeImageTypes,
}) {
  const resultsByKey = new Map();
  const imagesByElement = new Map();
  const skippedImages = [];

  function convertImage({status, bytes, mimeType}) {
    if (status !== 'loaded') {
      return {reason: status};
    }
    if (!officeImageTypes) {
      return {image: {bytes, mimeType}};
    }
    const geometry =
      officeImageTypes.includes(mimeType) && readImageGeometry(bytes, mimeType);
    return geometry
      ? {image: {...geometry, bytes, mimeType}}
      : {reason: 'unsupported'};
  }

  async function readImage(request) {
    try {
      return convertImage(
        await loadImage({...request, libraryFiles, findAttachment}),
      );
    } catch (error) {
      if (error instanceof FolderAccess) {
        throw error;
      }
      return {reason: 'unreadable'};
    }
  }

  async function getImageResult(attributes, sheetPath) {
    const source = attributes.src ?? '';
    const isWikiEmbed = 'data-wiki' in attributes;
    const key = `${isWikiEmbed}:${getParentPath(sheetPath)}:${source}`;
    if (!resultsByKey.has(key)) {
      const result = await readImage({sheetPath, source, isWikiEmbed});
      resultsByKey.set(key, result);
      if (result.reason) {
        skippedImages.push({
          name: getImageName(attributes),
          reason: result.reason,
        });
      }
    }
    return resultsByKey.get(key);
  }

  // Afterwards `element` has no src: the writers take the content from
  // `imagesByElement`. An image that cannot be embedded leaves the document.
  async function embedImage(element, sheetPath) {
    const {image, reason} = await getImageResult(element.attribs, sheetPath);
    if (isDocument(element.parent) || element.parent.name === 'blockquote') {
      wrapInParagraph(element);
    }
    const figure = findEnclosingFigure(element);
    if (reason === 'remote') {
      replaceWithPlaceholder(element);
    } else if (reason) {
      DomUtils.removeElement(figure ?? element);
    } else {
      const {alt = '', width} = element.attribs;
      const pixelWidth = parseImageWidth(width);
      element.attribs = pixelWidth ? {alt, width: String(pixelWidth)} : {alt};
      imagesByElement.set(element, image);
      if (figure) {
        figure.attribs.class = 'figure';
      }
    }
  }

  return {embedImage, imagesByElement, skippedImages};
}
