function createDevice(width, height, insets, options) {
  return {
    viewport: {width, height},
    insets: {top: 0, right: 0, bottom: 0, left: 0, ...insets},
    isTablet: Math.min(width, height) >= 600,
    fontScale: 1,
    ...options,
  };
}

const PHONE_INSETS = {top: 47, bottom: 34};
const TABLET_INSETS = {top: 24, bottom: 20};

// A primary device shows every scene in light and dark. The others show, in light,
// the scenes that have `checksLayout`.
const DEVICES = {
  phone: createDevice(390, 844, PHONE_INSETS, {isPrimary: true}),
  tablet: createDevice(1194, 834, TABLET_INSETS, {isPrimary: true}),
  small_phone: createDevice(320, 568, {top: 20}),
  phone_landscape: createDevice(844, 390, {left: 47, right: 47, bottom: 21}),
  large_text: createDevice(390, 844, PHONE_INSETS, {fontScale: 2}),
  tablet_portrait: createDevice(834, 1194, TABLET_INSETS),
  split_screen: createDevice(507, 834, TABLET_INSETS),
};

module.exports = {DEVICES};
