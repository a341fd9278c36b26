import fontTable from './fonts.json';

// Keyed by font id, which is also the name of the font's @fontsource package.
// The native names are both PostScript names (iOS) and file names (Android).
export const FONTS = fontTable;

export const HEADING_FONT_ID = 'inter';
export const MONOSPACE_FONT_ID = 'jetbrains-mono';

export function getCssFontFamily(fontId) {
  const {family, fallback} = FONTS[fontId];
  return `'${family}', ${fallback}`;
}
