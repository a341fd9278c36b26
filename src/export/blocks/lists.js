import {DomUtils} from 'htmlparser2';
import {hasClass, parseBoundedInteger} from '../document/dom';
import {LIST_INDENT} from '../styles/paragraph_styles';

// Word and RTF lists have exactly nine levels.
export const LIST_LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
export const MARKER_INDENT = 20;

// The marker characters of each kind of list, repeating by level.
const BULLETS_BY_KIND = {
  bullet: ['•', '◦', '▪'],
  openTask: ['☐'],
  doneTask: ['☒'],
};
const BULLET_KINDS = Object.keys(BULLETS_BY_KIND);
export const LIST_KINDS = [...BULLET_KINDS, 'decimal'];

const MAX_LIST_START = 999999999;

// Returns null for a numbered list.
export function getBullet(kind, level) {
  const bullets = BULLETS_BY_KIND[kind];
  return bullets ? bullets[level % bullets.length] : null;
}

export function getLevelIndent(level) {
  return (level + 1) * LIST_INDENT;
}

// Lists of bullets share one definition per kind. Each numbered list has its
// own, so that it restarts. A list's id is its index plus one.
export function createListTable() {
  const lists = BULLET_KINDS.map((kind, index) => ({id: index + 1, kind}));

  function addNumberedList(element, level) {
    const start =
      parseBoundedInteger(element.attribs.start, 0, MAX_LIST_START) ?? 1;
    const list = {id: lists.length + 1, kind: 'decimal', level, start};
    lists.push(list);
    return list;
  }

  // Returns a function that gives the marker of each item of `element` in turn.
  function createMarkerGenerator(element, depth) {
    const level = Math.min(depth, LIST_LEVELS.length - 1);
    if (element.name === 'ol') {
      const list = addNumberedList(element, level);
      let number = list.start;
      return () => ({listId: list.id, level, text: `${number++}.`});
    }
    return item => {
      const kind = getBulletKind(item);
      const listId = BULLET_KINDS.indexOf(kind) + 1;
      return {
        listId,
        level,
        text: getBullet(kind, level),
        isTask: kind !== 'bullet',
      };
    };
  }

  return {lists, createMarkerGenerator};
}

function getBulletKind(item) {
  if (!hasClass(item, 'task')) {
    return 'bullet';
  }
  const box = DomUtils.findOne(
    element => hasClass(element, 'task-box'),
    item.children,
  );
  return 'data-checked' in box.attribs ? 'doneTask' : 'openTask';
}
