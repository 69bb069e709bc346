import { EDITING } from "@/keyboard/config/parameters/editing";
import { GESTURES } from "@/keyboard/config/parameters/gestures";
import type { KeyDrawing } from "@/schema/drawing";
import type { Rect } from "@/schema/geometry";

import type { SimulatedPhone } from "../replay/simulatedPhone";
import type { Action } from "./hostActions";
import type { Random } from "./random";
import { TRIGGERS } from "./records";
import { createText } from "./texts";

const DISTANCES = [
  GESTURES.popupSlop,
  GESTURES.trackpadStep,
  GESTURES.swipeDistance,
  GESTURES.dismissDistance,
  GESTURES.pageSwipeDistance,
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

const pickPoint = (random: Random, { x, y, width, height }: Rect) => ({
  x: random.getFloat(x, x + width),
  y: random.getFloat(y, y + height),
});

/** Prefers function keys, which character keys and emoji outnumber. */
const pickKey = (random: Random, { drawing }: SimulatedPhone) =>
  random.pickItem(
    random.getBoolean(0.6)
      ? drawing.keys.filter(({ id }) => /^[a-z]{2}/.test(id))
      : drawing.keys,
  );

const pressKey = (random: Random, phone: SimulatedPhone, key: KeyDrawing) => {
  const pointer = {
    pointerId: random.getInteger(0, 2),
    ...pickPoint(random, key.cell),
  };
  phone.sendEvent({ type: "touchDown", ...pointer });
  return pointer;
};

/** Skips the keys that the current panel lacks. */
const tapKeys = (random: Random, phone: SimulatedPhone, keyIds: string[]) => {
  for (const keyId of keyIds) {
    const key = phone.drawing.keys.find(({ id }) => id === keyId);
    if (key === undefined) continue;
    const pointer = pressKey(random, phone, key);
    phone.advanceTime(random.pickItem([0, 12.5, 40]));
    phone.sendEvent({ type: "touchUp", ...pointer });
  }
};

/** Unlike a tap, it takes no time and never lands on a neighbour. */
const activateKeys = (phone: SimulatedPhone, keyIds: string[]) => {
  for (const keyId of keyIds)
    phone.sendEvent({ type: "activateKey", keyId, actionIndex: null });
};

const tapKeyRepeatedly: Action = (random, phone) =>
  tapKeys(
    random,
    phone,
    Array(random.pickItem([1, 1, 1, 2, 3])).fill(pickKey(random, phone).id),
  );

const typeTrigger: Action = (random, phone) =>
  activateKeys(phone, [
    "letters",
    ...random.pickItem([["space"], ["space"], ["space", "."], ["b", "."]]),
    ...random.pickItem(TRIGGERS),
    random.pickItem(["space", "."]),
    ...random.createList(2, () => random.pickItem(["space", "delete", "undo"])),
  ]);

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
  phone.advanceTime(phone.reportDelayMs);
  const { before, after } = phone.field;
  phone.setFieldText(`${random.pickItem([before, "other\n"])}‸${after}`);
  phone.advanceTime(phone.reportDelayMs);
  tapKeys(random, phone, ["undo"]);
};

/** The acknowledgements of two edits that cancel out are overdue. */
const stallAfterCorrection: Action = (random, phone) => {
  tapKeys(random, phone, ["1", "delete"]);
  phone.time += EDITING.acknowledgementTimeoutMs;
};

const copyNewSelection: Action = (random, phone) => {
  phone.setFieldText(`«${createText(random, 3)}»`);
  phone.advanceTime(phone.reportDelayMs);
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

/** Releases over the pressed key, its preview or a cell of its popup. */
const holdKey: Action = (random, phone) => {
  const key = pickKey(random, phone);
  const { pointerId } = pressKey(random, phone, key);
  phone.advanceTime(random.getInteger(200, 2_200));
  const frames = [key.cell, ...phone.drawing.overlays.map((box) => box.frame)];
  phone.sendEvent({
    type: "touchUp",
    pointerId,
    ...pickPoint(random, random.pickItem(frames)),
  });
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
  [holdKey, 6],
  [switchPanel, 5],
  [sendUnpairedTouch, 5],
  [typeTrigger, 6],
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
