import {DOMImplementation, XMLSerializer} from '@xmldom/xmldom';
import {removeIllegalCharacters} from '../characters';

export const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const CONTENT_MARKER = 'content';

export const SCHEMA_ROOT = 'http://schemas.openxmlformats.org';
export const RELATIONSHIP_NAMESPACE = `${SCHEMA_ROOT}/officeDocument/2006/relationships`;
export const WORD_NAMESPACES = {
  'xmlns:w': `${SCHEMA_ROOT}/wordprocessingml/2006/main`,
  'xmlns:r': RELATIONSHIP_NAMESPACE,
  'xmlns:wp': `${SCHEMA_ROOT}/drawingml/2006/wordprocessingDrawing`,
  'xmlns:a': `${SCHEMA_ROOT}/drawingml/2006/main`,
  'xmlns:pic': `${SCHEMA_ROOT}/drawingml/2006/picture`,
};

const xmlDocument = new DOMImplementation().createDocument(null, '');
const serializer = new XMLSerializer();

// Skips undefined attributes and falsy children. A string child is text.
export function createXml(tagName, attributes = {}, children = []) {
  const element = xmlDocument.createElement(tagName);
  for (const name in attributes) {
    if (attributes[name] !== undefined) {
      element.setAttribute(
        name,
        removeIllegalCharacters(String(attributes[name])),
      );
    }
  }
  for (const child of children) {
    if (child) {
      element.appendChild(
        typeof child === 'string'
          ? xmlDocument.createTextNode(removeIllegalCharacters(child))
          : child,
      );
    }
  }
  return element;
}

export function createValueXml(tagName, value) {
  return createXml(tagName, {'w:val': value});
}

// Returns null when no child is truthy.
export function createOptionalXml(tagName, children) {
  return children.some(Boolean) ? createXml(tagName, {}, children) : null;
}

export function serializeXml(element) {
  return serializer.serializeToString(element);
}

export function serializePart(rootElement) {
  return XML_DECLARATION + serializeXml(rootElement);
}

// Returns functions that give, in order, the text of `createParent(children)` with
// the output of `childWriters` as its children. A long element is built and
// serialized one child at a time this way.
export function wrapWriters(createParent, childWriters) {
  const marker = xmlDocument.createComment(CONTENT_MARKER);
  const [startText, endText] = serializeXml(createParent([marker])).split(
    serializeXml(marker),
  );
  return [() => startText, ...childWriters, () => endText];
}

export function formatColor(color) {
  return color.slice(1);
}
