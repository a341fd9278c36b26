const OPAQUE_COLOR_PATTERN = /^rgb\((\d+), (\d+), (\d+)\)$/;
const MIDDLE_CHANNEL_VALUE = 128;

// Returns 'light' or 'dark'. The app's theme can differ from the system's
// appearance, so this samples the background at the window's leading edge.
export function getAppAppearance() {
  const [, ...channels] = [
    ...document.elementsFromPoint(1, innerHeight / 2),
    document.body,
  ]
    .map(element =>
      getComputedStyle(element).backgroundColor.match(OPAQUE_COLOR_PATTERN),
    )
    .find(Boolean);
  return channels.every(value => Number(value) < MIDDLE_CHANNEL_VALUE)
    ? 'dark'
    : 'light';
}
