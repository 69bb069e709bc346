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
  minRepeatDelayMs: 300,
  repeatIntervalMs: 100,
  wordDeleteDelayMs: 1_500,
  wordDeleteIntervalMs: 200,
};
