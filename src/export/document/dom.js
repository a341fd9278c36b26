import {Element, isText, Text} from 'domhandler';
import {DomUtils} from 'htmlparser2';

const HEADING_TAG_PATTERN = /^h[1-6]$/;

// `children` holds nodes and strings.
export function createElement(tagName, attributes = {}, children = []) {
  const element = new Element(tagName, attributes);
  for (const child of children) {
    DomUtils.appendChild(
      element,
      typeof child === 'string' ? new Text(child) : child,
    );
  }
  return element;
}

export function isHeading(node) {
  return HEADING_TAG_PATTERN.test(node.name ?? '');
}

export function hasClass(node, className) {
  return node.attribs?.class === className;
}

// A no-break space is content: `&nbsp;` is how Markdown writes an empty line.
export function isBlankText(node) {
  return isText(node) && !/[^ \t\n\r]/.test(node.data);
}

export function getContentChildren(element) {
  return element.children.filter(child => !isBlankText(child));
}

// Returns null unless `text` is an integer from `minimum` to `maximum`.
export function parseBoundedInteger(text, minimum, maximum) {
  const value = /^\d+$/.test(text ?? '') ? Number(text) : NaN;
  return value >= minimum && value <= maximum ? value : null;
}
