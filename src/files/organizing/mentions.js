// Filters for whether a sheet may mention a name, which avoid reading and parsing
// most sheets. They compare words, as a link may escape anything else.
import {selectSheetIdsWithTerms} from '../../database/index/search';
import {decodeUrlPart} from '../../markdown/urls';
import {foldText} from '../indexing/text_folding';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const NO_LIMIT = -1;

// Every text contains the empty word of a name without letters or digits.
function listWords(name) {
  return foldText(name).match(WORD_PATTERN) ?? [''];
}

export function createMentionTest(names) {
  const wordLists = names.map(listWords);
  return function mayMentionName(text) {
    const foldedText = foldText(decodeUrlPart(text));
    return wordLists.some(words =>
      words.every(word => foldedText.includes(word)),
    );
  };
}

// The ids of at least those sheets whose indexed text passes that test. The index
// holds URLs undecoded, so a percent sign may hide any word.
export async function findMentioningIds(index, names) {
  const idLists = await Promise.all(
    [...names.map(listWords), ['%']].map(terms =>
      index.runQuery(selectSheetIdsWithTerms, {
        terms,
        includesNames: false,
        limit: NO_LIMIT,
      }),
    ),
  );
  return new Set(idLists.flat());
}
