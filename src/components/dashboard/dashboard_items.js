// Lays the Dashboard's sections out as the items of one virtualized list.
import {formatCount} from '../../utils/formatting';

// Longer sections start folded, so that those below need little scrolling.
const FOLDED_ROW_COUNT = 8;

function createNote(message) {
  return {type: 'note', message};
}

function createSection(title, rows) {
  return [
    {type: 'title', key: title, title},
    ...rows.map((row, index) => ({
      key: `${title}:${index}`,
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

// The rows around `centerIndex`, and a row that shows the others.
function foldRows(rows, {noun, centerIndex = 0, expandedNouns, onExpand}) {
  if (rows.length <= FOLDED_ROW_COUNT + 1 || expandedNouns.includes(noun)) {
    return rows;
  }
  const startIndex = Math.min(
    Math.max(centerIndex - FOLDED_ROW_COUNT / 2, 0),
    rows.length - FOLDED_ROW_COUNT,
  );
  return [
    ...rows.slice(startIndex, startIndex + FOLDED_ROW_COUNT),
    {
      type: 'action',
      label: `Show all ${formatCount(rows.length, noun)}`,
      onPress: () => onExpand(noun),
    },
  ];
}

function listOutlineRows({analysis, currentHeadingIndex}, folding) {
  const {headings} = analysis;
  if (headings.length === 0) {
    return [createNote('No headings yet. Start a line with # and a space.')];
  }
  const levels = [...new Set(headings.map(({level}) => level))].sort();
  const rows = headings.map((heading, index) => ({
    type: 'heading',
    key: `heading:${index}`,
    heading,
    depth: levels.indexOf(heading.level),
    isCurrent: index === currentHeadingIndex,
  }));
  return foldRows(rows, {
    ...folding,
    noun: 'heading',
    centerIndex: currentHeadingIndex,
  });
}

function listTagRows({analysis: {tags}}) {
  return tags.length === 0
    ? [createNote('No tags yet. Type one anywhere, like #draft.')]
    : [{type: 'tags', tags}];
}

function listLinkRows({outgoingLinks}, folding) {
  if (outgoingLinks.length === 0) {
    return [createNote('No links yet. Type [[ to link to another sheet.')];
  }
  const rows = outgoingLinks.map(outgoingLink => ({
    type: 'link',
    outgoingLink,
  }));
  return foldRows(rows, {...folding, noun: 'link'});
}

function listBacklinkRows({backlinks, hasBacklinkError, loadBacklinks, root}) {
  if (hasBacklinkError) {
    return [
      createNote("Couldn't look up the sheets that link here."),
      {type: 'action', label: 'Try Again', onPress: () => loadBacklinks()},
    ];
  }
  const rows = (backlinks ?? []).map(backlink => ({
    type: 'backlink',
    backlink,
  }));
  const {hasListed, scanStatus} = root.catalog;
  if (backlinks === null || !hasListed || scanStatus === 'indexing') {
    return [...rows, createNote('Looking through your library…')];
  }
  return rows.length === 0 ? [createNote('No sheet links here yet.')] : rows;
}

// `folding` is {expandedNouns, onExpand}.
export function listDashboardItems(dashboard, folding) {
  return [
    ...createSection('Outline', listOutlineRows(dashboard, folding)),
    ...createSection('Tags', listTagRows(dashboard)),
    ...createSection('Links', listLinkRows(dashboard, folding)),
    ...createSection('Backlinks', listBacklinkRows(dashboard)),
  ];
}
