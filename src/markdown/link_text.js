// Lezer parses any bracketed text as a link. These rules tell the text of a real
// link from it, as markdown-it does.
import {matchFrom} from './scanning';

// The rest of a link's text and the start of its destination or label.
const LINK_TEXT_END_PATTERN = /(?:[^[\]]|\[[^[\]]{0,200}\]){0,500}\][([]/y;
const PLAIN_BRACKETS_PATTERN = /\[[^[\]\\`*<%]*\](?![([])/y;
const LEFT_BRACKET = 91;

// `hasOpenLink` alone is also true after a bracket that starts no link.
export function isInLinkText(context, index) {
  return (
    matchFrom(LINK_TEXT_END_PATTERN, context.text, index) !== null &&
    context.hasOpenLink
  );
}

// As a link, the `[1]` of `[see [1]](url)` would cancel the link around it.
function skipNestedBrackets(context, characterCode, from) {
  const index = from - context.offset;
  const match =
    characterCode === LEFT_BRACKET &&
    matchFrom(PLAIN_BRACKETS_PATTERN, context.text, index);
  return match && isInLinkText(context, index) ? from + match[0].length : -1;
}

export const LINK_TEXT_EXTENSION = {
  parseInline: [
    {name: 'NestedBrackets', parse: skipNestedBrackets, before: 'Link'},
  ],
};
