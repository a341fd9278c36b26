import {
  getCssFontFamily,
  HEADING_FONT_ID,
  MONOSPACE_FONT_ID,
} from '../../theme/fonts';

// The alpha of the accent color behind selected text, as a hex suffix.
const SELECTION_ALPHA = '40';

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

function getColorVariables(colors) {
  return Object.entries(colors)
    .filter(([, color]) => color)
    .map(([name, color]) => [`--color-${convertToKebabCase(name)}`, color]);
}

// Publishes the appearance as CSS variables on the root element.
export function applyAppearance(appearance) {
  // The theme's `code` token is a background; the element color is for text.
  const {code: codeText, ...elementColors} = appearance.elementColors ?? {};
  const properties = [
    ...getColorVariables({...appearance.colors, ...elementColors, codeText}),
    ['--color-selection', appearance.colors.accent + SELECTION_ALPHA],
    ['--font-text', getCssFontFamily(appearance.fontId)],
    ['--font-heading', getCssFontFamily(HEADING_FONT_ID)],
    ['--font-mono', getCssFontFamily(MONOSPACE_FONT_ID)],
    ['--font-size', `${appearance.size}px`],
    ['--line-spacing', appearance.lineSpacing],
    ['--column-width', `${appearance.columnWidth}ch`],
    ['color-scheme', appearance.isDark ? 'dark' : 'light'],
  ];

  const root = document.documentElement;
  root.style.cssText = '';
  for (const [name, value] of properties) {
    root.style.setProperty(name, value);
  }
  root.classList.toggle('is-dark', Boolean(appearance.isDark));
}
