import {unescapeAll} from 'markdown-it/lib/common/utils.mjs';
import {TextWidget} from '../dom';

function renderBackslash(node, context) {
  const backslash = {from: node.from, to: node.from + 1};
  if (context.getText(backslash) === '\\') {
    context.addMarker(backslash, {from: node.from, to: node.from + 2});
  }
}

function renderEntity(node, context) {
  const source = context.getText(node);
  const text = unescapeAll(source);
  if (text === source) {
    return;
  }
  if (context.isRevealed(node)) {
    context.addMark(node, 'md-marker');
  } else {
    context.addWidget(node, new TextWidget({text, className: 'md-entity'}));
  }
}

export const escapeRenderers = {
  Escape: renderBackslash,
  HardBreak: renderBackslash,
  Entity: renderEntity,
};
