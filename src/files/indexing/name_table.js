// The folded names of the sheets, with lookups that avoid a call for each name.
/* eslint-disable no-bitwise */
import {getSheetName} from '../../utils/paths';
import {foldText} from './text_folding';

// No query term contains it.
const NAME_SEPARATOR = '\n';

// One bit for each character code modulo 32, so characters can share a bit.
function getCharacterMask(text) {
  let mask = 0;
  for (let index = 0; index < text.length; index++) {
    mask |= 1 << text.charCodeAt(index) % 32;
  }
  return mask;
}

export function createNameTable(paths) {
  const foldedNames = paths.map(path => foldText(getSheetName(path)));
  const endOffsets = [];
  for (const {length} of foldedNames) {
    const startOffset = endOffsets[endOffsets.length - 1] ?? 0;
    endOffsets.push(startOffset + length + NAME_SEPARATOR.length);
  }
  return {
    paths,
    foldedNames,
    joinedNames: foldedNames.join(NAME_SEPARATOR),
    endOffsets,
    masks: foldedNames.map(getCharacterMask),
  };
}

// The indexes of the names that contain `term`, in order.
export function findIndexesWithTerm({joinedNames, endOffsets}, term) {
  const indexes = [];
  let index = 0;
  let offset = joinedNames.indexOf(term);
  while (offset !== -1) {
    while (endOffsets[index] <= offset) {
      index++;
    }
    indexes.push(index);
    offset = joinedNames.indexOf(term, endOffsets[index]);
  }
  return indexes;
}

// The indexes of the names that may contain every character of `text`, in order.
export function findIndexesWithCharacters({masks}, text) {
  const textMask = getCharacterMask(text);
  const indexes = [];
  for (let index = 0; index < masks.length; index++) {
    if ((masks[index] & textMask) === textMask) {
      indexes.push(index);
    }
  }
  return indexes;
}
