/** The font's PostScript name on iOS and its file name on Android. */
export const SERIF_FONT_FAMILY = 'NotoSerifJP-SemiBold';

// The file is already semibold. Android would look for another file if a weight were set.
export const SERIF_STYLE = {
  fontFamily: SERIF_FONT_FAMILY,
  fontWeight: 'normal',
};

export const TEXT_VARIANTS = {
  display: {...SERIF_STYLE, fontSize: 28, lineHeight: 38},
  title: {...SERIF_STYLE, fontSize: 20, lineHeight: 30},
  heading: {...SERIF_STYLE, fontSize: 17, lineHeight: 24},
  large: {fontSize: 17, lineHeight: 24},
  body: {fontSize: 15, lineHeight: 22},
  reading: {fontSize: 15, lineHeight: 26},
  footnote: {fontSize: 13, lineHeight: 19},
  caption: {fontSize: 12, lineHeight: 16},
  // Only for the English caption under a stem or branch, where a column is narrow.
  micro: {fontSize: 10, lineHeight: 13},
};

/** Limits the system text size inside headers, tab bars and grids, which cannot grow freely. */
export const COMPACT_MAX_FONT_SCALE = 1.25;
