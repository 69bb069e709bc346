import { EDITING } from "@/keyboard/config/parameters/editing";
import { GESTURES } from "@/keyboard/config/parameters/gestures";
import { TAP_RESOLUTION } from "@/keyboard/config/parameters/tapModel";
import { SETTING_DEFINITIONS } from "@/schema/settings";

import { SETTLE_MS } from "../replay/simulatedPhone";
import type { Action } from "./hostActions";
import {
  activateKeys,
  findKey,
  holdKey,
  pickKey,
  pickPoint,
  pressKey,
  tapKeys,
} from "./keys";
import { createText } from "./texts";

const DISTANCES = [
  GESTURES.touchSlop,
  GESTURES.returnDistance,
  GESTURES.popupSlop,
  GESTURES.trackpadStep,
  GESTURES.maxCommandSwipeDistance,
  GESTURES.slideDistance,
  GESTURES.dismissDistance,
  SETTING_DEFINITIONS.swipeDistance.min,
  SETTING_DEFINITIONS.swipeDistance.max,
  90,
];
const DELAYS_MS = [
  0,
  20,
  20,
  100,
  GESTURES.swipeTimeoutMs,
  GESTURES.swipeTimeoutMs + 1,
  850,
];
const SLIDE_DELAYS_MS = [20, GESTURES.minSlideMs - 1, GESTURES.minSlideMs, 200];

const tapKeyRepeatedly: Action = (random, phone) =>
  tapKeys(
    random,
    phone,
    Array(random.pickItem([1, 1, 1, 2, 3])).fill(pickKey(random, phone).id),
  );

const switchPanel: Action = (random, phone) =>
  tapKeys(
    random,
    phone,
    random.getBoolean() ? ["letters"] : ["letters", "tools"],
  );

const undoAndRedo: Action = (random, phone) => {
  tapKeys(
    random,
    phone,
    random.createList(4, () => "undo"),
  );
  phone.sendEvent({ type: "activateKey", keyId: "undo", actionIndex: 0 });
};

const overflowHistory: Action = (_, phone) =>
  activateKeys(phone, [
    ...Array(EDITING.undoStepCount + 2).fill("return"),
    ...Array(EDITING.undoStepCount + 2).fill("undo"),
  ]);

/** On iOS, the host's move to another empty line gives an identical report. */
const undoOnEmptyLine: Action = (random, phone) => {
  tapKeys(random, phone, ["return"]);
  phone.advanceTime(SETTLE_MS);
  const { before, after } = phone.field;
  phone.setFieldText(`${random.pickItem([before, "other\n"])}‸${after}`);
  phone.advanceTime(SETTLE_MS);
  tapKeys(random, phone, ["undo"]);
};

/** The acknowledgements of two edits that cancel out are overdue. */
const stallAfterCorrection: Action = (random, phone) => {
  tapKeys(random, phone, ["1", "delete"]);
  phone.time += EDITING.acknowledgementTimeoutMs;
};

const copyNewSelection: Action = (random, phone) => {
  phone.setFieldText(`«${createText(random, 3)}»`);
  phone.advanceTime(SETTLE_MS);
  tapKeys(random, phone, ["copy", "clips"]);
  if (random.getBoolean(0.2))
    phone.changeHost({ isLocked: !phone.host.isLocked });
};

/** Swipes, or holds and slides, by distances at and just under the thresholds. */
const dragFromKey: Action = (random, phone) => {
  const start = pressKey(random, phone, pickKey(random, phone));
  let pointer = start;
  for (let count = random.getInteger(1, 3); count > 0; count -= 1) {
    phone.advanceTime(random.pickItem(DELAYS_MS));
    const distance = random.pickItem(DISTANCES) - random.pickItem([0, 0, 0.1]);
    pointer = {
      ...start,
      x: start.x + distance * random.getInteger(-1, 1),
      y: start.y + distance * random.getInteger(-1, 1),
    };
    phone.sendEvent({ type: "touchMove", ...pointer });
  }
  phone.sendEvent({ type: "touchUp", ...pointer });
};

const holdAnyKey: Action = (random, phone) =>
  holdKey(random, phone, pickKey(random, phone));

/** Swipes a key that has a side letter, if the language has any. */
const swipeSideways: Action = (random, phone) => {
  const keys = phone.drawing.keys.filter((key) => key.sideOutputs.length > 0);
  if (keys.length === 0) return;
  const start = pressKey(random, phone, random.pickItem(keys));
  phone.advanceTime(random.pickItem(DELAYS_MS));
  const end = {
    ...start,
    x: start.x + random.pickItem([-1, 1]) * random.pickItem(DISTANCES),
    y: start.y + random.getFloat(-15, 15),
  };
  phone.sendEvent({ type: "touchMove", ...end });
  phone.sendEvent({ type: "touchUp", ...end });
};

/** Swipes down on the spacebar, which switches language unless it is quick. */
const swipeSpacebar: Action = (random, phone) => {
  const key = findKey(phone, "space");
  if (key === undefined) return;
  const start = pressKey(random, phone, key);
  const end = { ...start, y: start.y + random.pickItem(DISTANCES) };
  phone.sendEvent({ type: "touchMove", ...end });
  phone.advanceTime(random.pickItem(SLIDE_DELAYS_MS));
  phone.sendEvent({ type: "touchUp", ...end });
};

/** Slides left from Delete to mark words, and perhaps back again. */
const slideFromDelete: Action = (random, phone) => {
  const key = findKey(phone, "delete");
  if (key === undefined) return;
  const pointer = pressKey(random, phone, key);
  for (let count = random.getInteger(1, 4); count > 0; count -= 1) {
    pointer.x += GESTURES.slideDistance * random.pickItem([-3, -1, -1, 1]);
    phone.sendEvent({ type: "touchMove", ...pointer });
    phone.advanceTime(random.pickItem(SLIDE_DELAYS_MS));
  }
  phone.sendEvent({ type: "touchUp", ...pointer });
};

/** Types a few letters, then taps anywhere on a key, before or after the typing timeout. */
const slipWhileTyping: Action = (random, phone) => {
  tapKeys(random, phone, [...random.pickItem(["th", "q", "wh", "xz", "a1"])]);
  const { typingTimeoutMs } = TAP_RESOLUTION;
  phone.advanceTime(random.pickItem([0, 80, 80, typingTimeoutMs]));
  tapKeys(random, phone, [pickKey(random, phone).id]);
};

/** A second finger lands while the first rests, holds or is in mid-swipe. */
const overlapTouches: Action = (random, phone) => {
  const first = {
    ...pickPoint(random, pickKey(random, phone).cell),
    pointerId: 0,
  };
  const moveFirst = (distance: number) => ({ ...first, y: first.y + distance });
  const direction = random.pickItem([-1, 1]);
  phone.sendEvent({ type: "touchDown", ...first });
  phone.advanceTime(
    random.pickItem([20, 20, GESTURES.minNameDelayMs, GESTURES.restTimeoutMs]),
  );
  const startDistance = random.pickItem([0, GESTURES.touchSlop, 12]);
  phone.sendEvent({
    type: "touchMove",
    ...moveFirst(direction * startDistance),
  });
  const second = {
    ...pickPoint(random, pickKey(random, phone).cell),
    pointerId: 1,
  };
  phone.sendEvent({ type: "touchDown", ...second });

  const releases = [moveFirst(direction * random.pickItem(DISTANCES)), second];
  if (random.getBoolean()) releases.reverse();
  for (const pointer of releases) {
    phone.advanceTime(random.pickItem(DELAYS_MS));
    phone.sendEvent({ type: "touchUp", ...pointer });
  }
};

/** The rest of a gesture arrives after timers that its timestamps precede. */
const deliverTouchLate: Action = (random, phone) => {
  const start = pressKey(random, phone, pickKey(random, phone));
  const stallMs = random.getInteger(300, 1_800);
  phone.advanceTime(stallMs);
  const end = { ...start, y: start.y + random.pickItem([0, 0, -40, 24]) };
  const lateMs = stallMs - random.getInteger(20, 300);
  if (random.getBoolean())
    phone.sendEvent({ type: "touchMove", ...end }, lateMs);
  phone.sendEvent({ type: "touchUp", ...end }, lateMs);
};

/** Slides on the spacebar, perhaps after a hold, with pauses and short moves. */
export const slideOnTrackpad: Action = (random, phone) => {
  const key = findKey(phone, "space");
  if (key === undefined) return;
  const pointer = pressKey(random, phone, key);
  phone.advanceTime(random.pickItem([...SLIDE_DELAYS_MS, 850, 850]));
  for (let count = random.getInteger(1, 5); count > 0; count -= 1) {
    pointer.x += random.pickItem([-30, -7, -3, 3, 7, 30]);
    phone.sendEvent({ type: "touchMove", ...pointer });
    phone.advanceTime(
      random.pickItem([10, GESTURES.liftTimeoutMs, GESTURES.trackpadPauseMs]),
    );
  }
  phone.sendEvent({ type: "touchUp", ...pointer });
};

/** Taps one point twice, although the first tap may have changed the panel. */
const tapPointTwice: Action = (random, phone) => {
  const pointer = pressKey(random, phone, pickKey(random, phone));
  phone.sendEvent({ type: "touchUp", ...pointer });
  phone.advanceTime(random.pickItem([150, GESTURES.doubleTapMs, 500]));
  phone.sendEvent({ type: "touchDown", ...pointer });
  phone.sendEvent({ type: "touchUp", ...pointer });
};

const leaveKeyPressed: Action = (random, phone) => {
  pressKey(random, phone, pickKey(random, phone));
};

/** The pointer may not be down, and the point may lie outside the keyboard. */
const sendUnpairedTouch: Action = (random, phone) => {
  const pointerId = random.getInteger(0, 2);
  const type = random.pickItem([
    "touchDown",
    "touchMove",
    "touchUp",
    "touchCancel",
  ]);
  const point = pickPoint(random, {
    x: -20,
    y: -20,
    width: phone.host.width + 40,
    height: phone.drawing.height + 40,
  });
  phone.sendEvent(
    type === "touchCancel"
      ? { type, pointerId }
      : { type, pointerId, ...point },
  );
};

const activateKey: Action = (random, phone) =>
  phone.sendEvent({
    type: "activateKey",
    keyId: random.getBoolean(0.95) ? pickKey(random, phone).id : "missing",
    actionIndex: random.pickItem([null, null, 0, 0, 1, 40]),
  });

/** Each action with its relative frequency. */
export const TOUCH_ACTIONS: [Action, number][] = [
  [tapKeyRepeatedly, 40],
  [dragFromKey, 15],
  [activateKey, 10],
  [holdAnyKey, 6],
  [swipeSideways, 4],
  [swipeSpacebar, 3],
  [slideFromDelete, 3],
  [switchPanel, 5],
  [sendUnpairedTouch, 5],
  [slipWhileTyping, 6],
  [overlapTouches, 5],
  [deliverTouchLate, 3],
  [slideOnTrackpad, 4],
  [tapPointTwice, 2],
  [leaveKeyPressed, 3],
  [undoAndRedo, 3],
  [overflowHistory, 0.02],
];

/** Touches that follow a particular change by the host. */
export const MIXED_ACTIONS: [Action, number][] = [
  [undoOnEmptyLine, 1],
  [copyNewSelection, 1.5],
  [stallAfterCorrection, 0.5],
];
