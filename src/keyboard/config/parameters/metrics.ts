/** Sizes are in pt. */
export const METRICS = {
  landscapeScale: 0.72,
  maxLandscapeScreenShare: 0.6,
  keyInsetX: 2,
  keyInsetY: 3,
  keyRadius: 6,
  shadowOffset: 1,
  borderWidth: 2,
  /** The largest font sizes that fit, as fractions of the key's height. */
  maxLabelSizePerHeight: 0.87,
  maxHintedLabelSizePerHeight: 0.58,
  maxHintSizePerHeight: 0.34,
  hintSize: 10,
  hintInset: 1,
  /** A label under a hint moves down by this fraction of the key's height. */
  hintedLabelOffset: 0.09,
  clipPadding: 12,
  /** As fractions of the font size. */
  monospaceGlyphWidth: 0.62,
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
};
