import {
  getBullet,
  getLevelIndent,
  LIST_LEVELS,
  MARKER_INDENT,
} from '../blocks/lists';
import {convertToTwips} from '../styles/page_layout';
import {escapeRtf} from './formatting';

const DECIMAL_FORMAT = 0;
const BULLET_FORMAT = 23;

// \leveltext starts with its length; the byte \'0N in it stands for level N's
// number, and \levelnumbers gives that byte's position.
function formatLevel(list, level) {
  const bullet = getBullet(list.kind, level);
  const numberFormat = bullet ? BULLET_FORMAT : DECIMAL_FORMAT;
  const template = bullet
    ? `{\\leveltext\\'01${escapeRtf(bullet)};}{\\levelnumbers;}`
    : `{\\leveltext\\'02\\'0${level}.;}{\\levelnumbers\\'01;}`;
  return [
    `{\\listlevel\\levelnfc${numberFormat}\\leveljc0\\levelfollow0`,
    `\\levelstartat${level === list.level ? list.start : 1}${template}`,
    `\\fi${convertToTwips(-MARKER_INDENT)}\\li${convertToTwips(
      getLevelIndent(level),
    )}}`,
  ].join('');
}

export function formatListTables(lists) {
  const definitions = lists.map(list => {
    const levels = LIST_LEVELS.map(level => formatLevel(list, level)).join('');
    return `{\\list\\listtemplateid${list.id}${levels}\\listid${list.id}}\n`;
  });
  const overrides = lists.map(
    ({id}) => `{\\listoverride\\listid${id}\\listoverridecount0\\ls${id}}`,
  );
  return `{\\*\\listtable\n${definitions.join(
    '',
  )}}\n{\\*\\listoverridetable${overrides.join('')}}\n`;
}
