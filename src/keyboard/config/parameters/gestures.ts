import type { KeyAction } from "@/schema/commands";

import { LEFT, RIGHT } from "../cursorKeys";
import { DELETE_WORD } from "../utilityKeys";

/** Distances are in pt. */
export const GESTURES = {
  maxCommandSwipeDistance: 18,
  swipeTimeoutMs: 300,
  /** A swipe that comes this close to its start has returned. */
  returnDistance: 9,
  dismissDistance: 30,
  /** A slide on the spacebar or Delete starts at this distance. */
  slideDistance: 24,
  /** Within this of its start, a touch on Delete holds, and a slide has returned. */
  deleteSlop: 12,
  /** Fast taps slide too, so a shorter touch is never such a slide. */
  minSlideMs: 111,
  /** Absorbs the rounding error of subtracting coordinates. */
  travelTolerance: 0.001,
  /** A pointer that moves less than this is stationary. */
  touchSlop: 4,
  /** A pointer that moves less than this keeps the popup's preselection. */
  popupSlop: 8,
  /** A pointer that was stationary this long is dropped when another lands. */
  restTimeoutMs: 2_000,
  /** The shortest hold that shows a command key's name. */
  minNameDelayMs: 700,
  minRepeatDelayMs: 300,
  repeatIntervalMs: 100,
  wordDeleteDelayMs: 1_500,
  wordDeleteIntervalMs: 200,
  trackpadStep: 8,
  /** After this long without a step, a short move may be the finger lifting. */
  trackpadPauseMs: 120,
  liftDistance: 6,
  /** The step of such a move is dropped if the touch ends within this time. */
  liftTimeoutMs: 50,
  doubleTapMs: 350,
  doubleTapDistance: 24,
};

export const TRACKPAD_LEFT_ACTION: KeyAction = LEFT.action;
export const TRACKPAD_RIGHT_ACTION: KeyAction = RIGHT.action;
export const HELD_DELETE_ACTION: KeyAction = DELETE_WORD.action;
