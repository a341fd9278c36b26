// Lengths are in points.
export const PAPER_SIZES = {
  a4: {label: 'A4', width: 595.3, height: 841.9},
  letter: {label: 'Letter', width: 612, height: 792},
};

export const PAPER_COLOR = '#FFFFFF';

const MAX_RUNNING_TITLE_LENGTH = 50;

// Leaves room for a heading above the tallest image.
const IMAGE_HEIGHT_RATIO = 0.85;

export function getPageLayout(style, paperSize) {
  const {width, height} = PAPER_SIZES[paperSize];
  const {margins} = style;
  const contentHeight = height - margins.top - margins.bottom;
  return {
    width,
    height,
    margins,
    contentWidth: width - margins.left - margins.right,
    contentHeight,
    maxImageHeight: Math.floor(contentHeight * IMAGE_HEIGHT_RATIO),
  };
}

// The text before the page number in the running header or footer.
export function getPageNumberPrefix(style, title) {
  if (!style.pageNumber.hasTitle) {
    return '';
  }
  const characters = [...title];
  const ellipsis = characters.length > MAX_RUNNING_TITLE_LENGTH ? '…' : '';
  const shortTitle = characters.slice(0, MAX_RUNNING_TITLE_LENGTH).join('');
  return `${shortTitle}${ellipsis} / `;
}

export function convertToTwips(points) {
  return Math.round(points * 20);
}

// Word and RTF state line spacing in 240ths of a line.
export function convertLineSpacing(lineSpacing) {
  return Math.round(lineSpacing * 240);
}

// From the paper's edge to the running header or footer inside `margin`.
export function getPageNumberDistance(margin) {
  return margin / 2;
}
