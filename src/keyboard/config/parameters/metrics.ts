import type { Integer } from "@/schema/primitives";

/** Sizes are in pt. */
export const METRICS = {
  landscapeScale: 0.72,
  maxLandscapeScreenShare: 0.6,
  maxPortraitScreenShare: 0.7,
  /** A screen and a keyboard at least this high and wide are a tablet's. */
  minTabletSide: 600,
  /** A tablet's rows and labels scale by its width over this, within the bounds. */
  tabletReferenceWidth: 900,
  minTabletScale: 1.2,
  maxTabletScale: 1.45,
  /** The share of the width that the keys take when they do not fill it. */
  narrowWidthShare: 0.8,
  maxOneHandedWidth: 430,
  maxSplitWidth: 560,
  keyInsetX: 2,
  keyInsetY: 3,
  keyRadius: 6,
  shadowOffset: 1,
  borderWidth: 2,
  /** The largest font sizes that fit, as fractions of the key's height. */
  maxLabelSizePerHeight: 0.87,
  maxHintedLabelSizePerHeight: 0.58,
  maxHintSizePerHeight: 0.34,
  maxWideKeyHintSizePerHeight: 0.6,
  /** A key this many times wider than high has its hints beside the label. */
  wideKeyAspect: 1.5,
  hintSize: 10,
  iconHintSize: 8,
  flatKeyHintWidth: 36,
  smallMarkScale: 1.6,
  hintInset: 1,
  /** A label under a hint moves down by this fraction of the key's height. */
  hintedLabelOffset: 0.03,
  clipPadding: 16,
  /** As fractions of the font size. */
  monospaceGlyphWidth: 0.62,
  textGlyphWidth: 0.58,
  lineSpacing: 1.25,
  overlayRadius: 10,
  previewHeight: 50,
  previewWidth: 48,
  previewLabelSize: 30,
  popupPadding: 4,
  popupCellWidth: 38,
  popupCellHeight: 42,
  /** A release this close to the popup still counts as inside it. */
  popupMargin: 12,
  /** Below this height setting, popups sit wholly above the keyboard. */
  raisedPopupHeightPct: 85,
  overflowHeight: 160,
  noticeHeight: 36,
  noticeLabelSize: 13,
  /** The status bar shows this many UTF-16 units from each end of its text. */
  statusEndUnits: 14 as Integer,
  menuCellWidth: 80,
  menuLabelSize: 14,
};

/**
 * Hints for these marks are enlarged, or they would look alike. Each moves down
 * by this fraction of its height, which keeps it in the key's corner.
 */
export const SMALL_MARK_OFFSETS: Record<string, number> = {
  "'": 0,
  "`": 0.05,
  '"': 0,
  ",": -0.25,
  ".": -0.25,
  "„": -0.25,
  "·": 0,
  "“": 0,
  "”": 0,
  "‘": 0,
  "’": 0,
  ʼ: 0,
};
