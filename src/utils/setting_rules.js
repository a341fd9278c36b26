export const NUMBER_SETTINGS = {
  size: {label: 'Size', min: 12, max: 32, decimalCount: 0},
  lineSpacing: {label: 'Line spacing', min: 1, max: 2, decimalCount: 1},
  columnWidth: {label: 'Column width', min: 40, max: 120, decimalCount: 0},
  wpm: {
    label: 'Reading speed',
    unit: 'Words a minute',
    min: 50,
    max: 1000,
    decimalCount: 0,
  },
};

// `token` is the theme color that an element has without an override.
export const COLOR_ELEMENTS = {
  heading: {label: 'Headings', token: 'text'},
  link: {label: 'Links', token: 'accent'},
  quote: {label: 'Quotes', token: 'secondaryText'},
  code: {label: 'Code', token: 'text'},
  table: {label: 'Tables', token: 'text'},
};

export function formatSetting(name, value) {
  return value.toFixed(NUMBER_SETTINGS[name].decimalCount);
}

export function roundSetting(name, value) {
  return Number(formatSetting(name, value));
}

// Accepts a decimal comma, which is all that some keypads offer. Returns null for
// text that is not a number in the setting's range.
export function parseSetting(name, text) {
  const {min, max} = NUMBER_SETTINGS[name];
  const value = Number(text.replace(',', '.'));
  return value >= min && value <= max ? roundSetting(name, value) : null;
}

// Returns '#RRGGBB' for three or six hex digits with an optional '#', or null.
export function parseHexColor(text) {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1];
  if (digits === undefined) {
    return null;
  }
  const sixDigits = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return `#${sixDigits.toUpperCase()}`;
}
