import {MapMode} from '@codemirror/state';

const SEQUENCES = {LF: '\n', CRLF: '\r\n', CR: '\r'};
const NAMES = {'\n': 'LF', '\r\n': 'CRLF', '\r': 'CR'};

// Returns the text with LF endings, the dominant `lineEnding`, and the endings
// that differ from it, each with the offset of its LF in that text.
export function normalizeLineEndings(rawText) {
  if (!rawText.includes('\r')) {
    return {text: rawText, lineEnding: 'LF', otherLineEndings: []};
  }
  const counts = {LF: 0, CRLF: 0, CR: 0};
  const endings = [];
  const text = rawText.replace(/\r\n?|\n/g, (sequence, rawOffset) => {
    const lineEnding = NAMES[sequence];
    endings.push({offset: rawOffset - counts.CRLF, lineEnding});
    counts[lineEnding]++;
    return '\n';
  });
  const [lineEnding] = Object.keys(counts).sort(
    (first, second) => counts[second] - counts[first],
  );
  const otherLineEndings = endings.filter(
    ending => ending.lineEnding !== lineEnding,
  );
  return {text, lineEnding, otherLineEndings};
}

// The format after a ChangeSet: offsets move, and deleted endings are dropped.
export function mapLineEndings(format, changeSet) {
  const otherLineEndings = format.otherLineEndings
    .map(({offset, lineEnding}) => ({
      offset: changeSet.mapPos(offset, 1, MapMode.TrackAfter),
      lineEnding,
    }))
    .filter(({offset}) => offset !== null);
  return {...format, otherLineEndings};
}

export function restoreLineEndings(text, {lineEnding, otherLineEndings}) {
  if (otherLineEndings.length === 0) {
    return lineEnding === 'LF'
      ? text
      : text.replace(/\n/g, SEQUENCES[lineEnding]);
  }
  const endingsByOffset = new Map(
    otherLineEndings.map(ending => [ending.offset, ending.lineEnding]),
  );
  const getEnding = offset => endingsByOffset.get(offset) ?? lineEnding;
  return text.replace(/\n/g, (_lineFeed, offset) => {
    // A CR directly followed by an LF would read back as one line ending.
    const wouldMerge =
      getEnding(offset) === 'LF' &&
      text[offset - 1] === '\n' &&
      getEnding(offset - 1) === 'CR';
    return SEQUENCES[wouldMerge ? 'CRLF' : getEnding(offset)];
  });
}
