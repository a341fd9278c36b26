import {PALETTES} from '../../src/theme/palettes';
import {SWATCHES} from '../../src/theme/swatches';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = ['text', 'secondaryText', 'accent', 'success', 'danger'];
const SURFACE_TOKENS = [
  'background',
  'canvas',
  'card',
  'selectedCard',
  'field',
  'code',
];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(text =>
    SURFACE_TOKENS.map(surface => [text, surface]),
  ),
  ['text', 'highlight'],
  ['onAccent', 'accent'],
];
const PALETTE_CASES = Object.entries(PALETTES).flatMap(([themeId, palettes]) =>
  Object.entries(palettes).map(([scheme, palette]) => [
    themeId,
    scheme,
    palette,
  ]),
);

// As WCAG 2 defines it.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[\dA-F]{2}/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  const ratio =
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  return ratio < MIN_CONTRAST_RATIO;
}

it.each(PALETTE_CASES)(
  'gives text a contrast of 4.5:1 in %s %s',
  (_themeId, _scheme, palette) => {
    const failingPairs = TOKEN_PAIRS.filter(([text, surface]) =>
      hasLowContrast(palette[text], palette[surface]),
    );

    expect(failingPairs).toEqual([]);
  },
);

it.each(PALETTE_CASES)(
  'gives the swatches a contrast of 4.5:1 on the %s %s page',
  (_themeId, scheme, palette) => {
    const failingSwatches = SWATCHES.filter(swatch =>
      hasLowContrast(swatch[scheme], palette.background),
    );

    expect(failingSwatches).toEqual([]);
  },
);
