// Text colors offered in Settings, for light and for dark pages.
export const SWATCHES = [
  {label: 'Red', light: '#B3261E', dark: '#FF8A80'},
  {label: 'Orange', light: '#A84300', dark: '#FF9F43'},
  {label: 'Green', light: '#1C7040', dark: '#5FCB8C'},
  {label: 'Teal', light: '#0B6B73', dark: '#5CCFD6'},
  {label: 'Blue', light: '#1F56B3', dark: '#8AB8F5'},
  {label: 'Purple', light: '#6E3FB5', dark: '#C3A6F7'},
];

// A swatch chosen on a light page becomes its dark counterpart on a dark one, and
// the reverse. Any other color stays as it is.
export function adaptColor(color, isDark) {
  const swatch = SWATCHES.find(({light, dark}) =>
    [light, dark].includes(color),
  );
  if (swatch === undefined) {
    return color;
  }
  return isDark ? swatch.dark : swatch.light;
}
