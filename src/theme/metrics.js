export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 12;
export const MIN_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 52;

export const TEXT_VARIANTS = {
  title: {fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6},
  headline: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  header: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  action: {fontSize: 17, lineHeight: 22},
  rowTitle: {fontSize: 16, lineHeight: 21, fontWeight: '600'},
  row: {fontSize: 16, lineHeight: 21},
  body: {fontSize: 15, lineHeight: 21},
  excerpt: {fontSize: 14, lineHeight: 19},
  captionTitle: {fontSize: 13, lineHeight: 17, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 17},
};

// Text in bars of fixed height grows only this much with the system's text size.
export const MAX_BAR_FONT_SCALE = 1.3;
