import {PALETTES} from './palettes';

export const THEMES = {
  default: {label: 'Default', fontId: 'literata'},
  sepia: {label: 'Sepia', fontId: 'literata'},
  paper: {label: 'Paper', fontId: 'literata'},
  graphite: {label: 'Graphite', fontId: 'literata'},
  solarized: {label: 'Solarized', fontId: 'literata'},
  typewriter: {label: 'Typewriter', fontId: 'courier-prime'},
};

const SCRIM_COLOR = 'rgba(0, 0, 0, 0.45)';
const DARK_THUMB_COLOR = 'rgba(255, 255, 255, 0.18)';

// Returns {colors, isDark} for a theme under the system's 'light' or 'dark' scheme.
export function resolveTheme(themeId, colorScheme) {
  const {light, dark} = PALETTES[themeId];
  const palette = colorScheme === 'dark' ? dark ?? light : light ?? dark;
  const isDark = palette === dark;
  // A segmented control's thumb must be lighter than its track.
  const thumb = isDark ? DARK_THUMB_COLOR : palette.card;
  return {colors: {...palette, scrim: SCRIM_COLOR, thumb}, isDark};
}
