import {getCitation} from '../document/footnotes';

const POINTS_PER_PIXEL = 0.75;
const COLLAPSIBLE_SPACE_PATTERN = /[ \t\n\r]{2,}|[\t\n\r]/g;

function createFormatEntries(tagNames, format) {
  return tagNames.split(' ').map(tagName => [tagName, format]);
}

const FORMATS_BY_TAG = new Map([
  ...createFormatEntries('b strong dt summary', {isBold: true}),
  ...createFormatEntries('i em cite dfn var', {isItalic: true}),
  ...createFormatEntries('u ins', {isUnderlined: true}),
  ...createFormatEntries('s del strike', {isStruck: true}),
  ...createFormatEntries('code kbd samp tt', {isCode: true}),
  ['mark', {isHighlighted: true}],
  ['sup', {script: 'superscript'}],
  ['sub', {script: 'subscript'}],
]);

// The character format inside `element`, given the format around it.
export function getInnerFormat(element, format) {
  if (element.name === 'a') {
    return {...format, url: element.attribs.href};
  }
  const tagFormat = FORMATS_BY_TAG.get(element.name);
  return tagFormat ? {...format, ...tagFormat} : format;
}

// Collapses white space as a browser does. `runs` precede `text`.
export function collapseWhitespace(text, runs) {
  const lastRun = runs[runs.length - 1];
  const followsSpace =
    !lastRun || lastRun.type === 'break' || lastRun.text?.endsWith(' ');
  const collapsedText = text.replace(COLLAPSIBLE_SPACE_PATTERN, ' ');
  return followsSpace && collapsedText.startsWith(' ')
    ? collapsedText.slice(1)
    : collapsedText;
}

export function trimTrailingSpace(runs) {
  const lastRun = runs[runs.length - 1];
  if (lastRun?.text === ' ') {
    runs.pop();
  } else if (lastRun?.text?.endsWith(' ')) {
    lastRun.text = lastRun.text.slice(0, -1);
  }
}

export function createPreformattedRuns(text, format) {
  return text.split(/([\n\t])/).flatMap(part => {
    if (part === '\n' || part === '\t') {
      return {type: part === '\n' ? 'break' : 'tab', format};
    }
    return part === '' ? [] : {type: 'text', text: part, format};
  });
}

// `width` and `height` are the displayed size in points, after any rotation.
export function createImageRun({element, image, format, maxWidth, maxHeight}) {
  const areAxesSwapped = image.rotation % 180 !== 0;
  const pixelWidth = areAxesSwapped ? image.height : image.width;
  const aspectRatio =
    pixelWidth / (areAxesSwapped ? image.width : image.height);
  const width = Math.min(
    Number(element.attribs.width ?? pixelWidth) * POINTS_PER_PIXEL,
    maxWidth,
    maxHeight * aspectRatio,
  );
  const height = width / aspectRatio;
  return {
    type: 'image',
    image,
    description: element.attribs.alt,
    width,
    height,
    unrotatedWidth: areAxesSwapped ? height : width,
    unrotatedHeight: areAxesSwapped ? width : height,
    format,
  };
}

export function createCitationRun(element) {
  return {type: 'citation', ...getCitation(element), format: {}};
}

// Returns {url, runs}[], where `url` is undefined outside links.
export function groupRunsByLink(runs) {
  const groups = [];
  for (const run of runs) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && lastGroup.url === run.format.url) {
      lastGroup.runs.push(run);
    } else {
      groups.push({url: run.format.url, runs: [run]});
    }
  }
  return groups;
}
