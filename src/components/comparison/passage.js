import {useMemo} from 'react';
import {Text} from 'react-native';
import {diffWords} from '../../files/comparison/word_diff';
import {listSourceParts} from '../../files/comparison/source_parts';
import {FONTS} from '../../theme/fonts';
import Label from '../base/label';
import {createStylesHook} from '../base/theme_context';

// Appended to a #RRGGBB token.
const TINT_ALPHA = '30';
// Literata's word space is too narrow to separate two tinted runs.
const EN_SPACE = '\u2002';

// The parts of a changed segment that each `mode` shows, as [text, mark].
const MARKED_PARTS = {
  old: ({oldText}) => [[oldText, 'differing']],
  new: ({newText}) => [[newText, 'differing']],
  merged: ({oldText, newText}) => [
    [oldText, 'removed'],
    [oldText !== '' && newText !== '' ? EN_SPACE : '', null],
    [newText, 'added'],
  ],
};

// A changed line break would otherwise have nothing to carry its mark.
function revealLineBreaks(text) {
  return text.trim() === '' ? text.replace(/\n/g, '¶\n') : text;
}

function listChangedParts({oldText, newText}, mode) {
  return diffWords(oldText, newText)
    .flatMap(segment =>
      segment.oldText === segment.newText
        ? [[segment.oldText, null]]
        : MARKED_PARTS[mode](segment),
    )
    .filter(([text]) => text !== '')
    .map(([text, mark]) => ({
      text: mark ? revealLineBreaks(text) : text,
      mark,
    }));
}

function listParts(row, mode) {
  const parts =
    row.kind === 'changed'
      ? listChangedParts(row, mode)
      : listSourceParts(row.oldText);
  // The row's own end is the last line break.
  const lastPart = parts[parts.length - 1];
  if (lastPart !== undefined) {
    lastPart.text = lastPart.text.replace(/\n$/, '');
  }
  return parts;
}

// Marks are only visual, so a screen reader gets them in words.
function describeParts(parts) {
  return parts
    .map(({text, mark}) => (mark ? ` (${mark}: ${text}) ` : text))
    .join('');
}

// One row of text_rows.js. `mode` is 'old' or 'new' for that side alone, or
// 'merged' for removals and additions in one text.
export default function Passage({row, mode, isNarrow = false, sideName}) {
  const styles = useStyles();
  const parts = useMemo(() => listParts(row, mode), [row, mode]);
  const description = row.kind === 'changed' ? describeParts(parts) : undefined;
  return (
    <Label
      aria-label={
        description && sideName ? `${sideName}: ${description}` : description
      }
      style={[styles.text, isNarrow && styles.narrowText]}>
      {parts.map(({text, mark}, index) =>
        mark ? (
          <Text key={index} style={styles[mark]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      {/* An empty last line has no height without a character. */}
      {/(^|\n)$/.test(parts[parts.length - 1]?.text ?? '') && '\u00a0'}
    </Label>
  );
}

const useStyles = createStylesHook(colors => ({
  text: {
    fontFamily: FONTS.literata.nativeRegular,
    fontSize: 16,
    lineHeight: 25,
  },
  narrowText: {fontSize: 14, lineHeight: 21},
  markup: {color: colors.secondaryText},
  strong: {fontFamily: FONTS.literata.nativeBold},
  differing: {backgroundColor: colors.highlight},
  added: {backgroundColor: colors.success + TINT_ALPHA},
  removed: {
    backgroundColor: colors.danger + TINT_ALPHA,
    textDecorationLine: 'line-through',
  },
}));
