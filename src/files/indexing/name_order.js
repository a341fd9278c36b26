import {foldText} from './text_folding';

const PADDED_NUMBER_LENGTH = 20;

function getSortKey(name) {
  return foldText(name).replace(/\d+/g, digits =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

// Natural order: 2 before 10, regardless of case and accents. Intl.Collator is not
// used because Hermes calls into the platform for each of its comparisons.
export function sortByName(items, getName = item => item.name) {
  // The default sort compares strings natively; the suffix locates the item.
  return items
    .map((item, index) => `${getSortKey(getName(item))}\0${index}`)
    .sort()
    .map(key => items[Number(key.slice(key.lastIndexOf('\0') + 1))]);
}
