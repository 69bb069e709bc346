/** Distances are in pt. */
export const GESTURES = {
  swipeDistance: 18,
  swipeTimeoutMs: 300,
  dismissDistance: 30,
  pageSwipeDistance: 36,
  trackpadStep: 8,
  /** Absorbs the rounding error of subtracting coordinates. */
  travelTolerance: 0.001,
  /** A pointer that moves less than this keeps the popup's preselection. */
  popupSlop: 4,
  doubleSpaceMs: 400,
  minRepeatDelayMs: 300,
  repeatIntervalMs: 100,
  wordDeleteDelayMs: 1_500,
  wordDeleteIntervalMs: 200,
};

/** Lengths are in UTF-16 units. */
export const EDITING = {
  /** The text that a shell reports, and the engine keeps, on each side. */
  contextUnits: 1_024,
  /** A host may cut a context of at least this length at any position. */
  minWindowUnits: 32,
  echoTimeoutMs: 500,
  maxPendingEchoes: 64,
  undoStepCount: 100,
  /** Older steps are dropped past this total; the newest is always kept. */
  undoUnits: 2_000_000,
  clipLabelUnits: 64,
};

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

export const MARKDOWN = {
  fence: "```",
  rule: "\n---\n",
  linkStart: "[",
  linkTarget: "](url",
  linkEnd: ")",
  headingMarker: "#",
  maxHeadingLevel: 6,
  listMarker: "- ",
  indent: "  ",
  bullets: ["- ", "* ", "+ "],
  numberSuffixes: [". ", ") "],
  maxNumberDigits: 9,
  /** The first is the unchecked box that a new item gets. */
  taskBoxes: ["[ ] ", "[x] ", "[X] "],
};

export const PUNCTUATION = {
  /** After a non-space these join words, so they are not a macro boundary. */
  joiners: [...".@/\\-'"],
  /** Title case starts no new word after these. */
  apostrophes: [..."'’"],
  /** These end a sentence when whitespace follows. */
  sentenceEnds: [...".!?…؟।"],
  /** These end a sentence by themselves. */
  fullWidthSentenceEnds: [..."。！？"],
};
