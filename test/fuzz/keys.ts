import type { KeyDrawing } from "@/schema/drawing";
import type { Rect } from "@/schema/geometry";

import type { SimulatedPhone } from "../replay/simulatedPhone";
import type { Random } from "./random";

/** Each of these keys opens a panel that has the next. */
const PANEL_KEY_IDS = ["letters", "tools", "settings"];

export const pickPoint = (random: Random, { x, y, width, height }: Rect) => ({
  x: random.getFloat(x, x + width),
  y: random.getFloat(y, y + height),
});

/** Prefers function keys, which character keys and emoji outnumber. */
export const pickKey = (random: Random, { drawing }: SimulatedPhone) =>
  random.pickItem(
    random.getBoolean(0.6)
      ? drawing.keys.filter(({ id }) => /^[a-z]{2}/.test(id))
      : drawing.keys,
  );

export const findKey = ({ drawing }: SimulatedPhone, keyId: string) =>
  drawing.keys.find(({ id }) => id === keyId);

export const pressKey = (
  random: Random,
  phone: SimulatedPhone,
  key: KeyDrawing,
  pointerId = random.getInteger(0, 2),
) => {
  const pointer = { pointerId, ...pickPoint(random, key.cell) };
  phone.sendEvent({ type: "touchDown", ...pointer });
  return pointer;
};

/** Skips the keys that the current panel lacks. */
export const tapKeys = (
  random: Random,
  phone: SimulatedPhone,
  keyIds: string[],
) => {
  for (const keyId of keyIds) {
    const key = findKey(phone, keyId);
    if (key === undefined) continue;
    const pointer = pressKey(random, phone, key);
    phone.advanceTime(random.pickItem([0, 12.5, 40]));
    phone.sendEvent({ type: "touchUp", ...pointer });
  }
};

/** Unlike a tap, it takes no time and never lands on a neighbour. */
export const activateKeys = (phone: SimulatedPhone, keyIds: string[]) => {
  for (const keyId of keyIds)
    phone.sendEvent({ type: "activateKey", keyId, actionIndex: null });
};

/** Opens panels until one has the key. Returns undefined if none does. */
export const revealKey = (phone: SimulatedPhone, keyId: string) => {
  for (const panelKeyId of PANEL_KEY_IDS) {
    if (!findKey(phone, keyId) && findKey(phone, panelKeyId))
      activateKeys(phone, [panelKeyId]);
  }
  return findKey(phone, keyId);
};

/** Releases over the pressed key, its preview or a cell of its popup. */
export const holdKey = (
  random: Random,
  phone: SimulatedPhone,
  key: KeyDrawing,
) => {
  const { pointerId } = pressKey(random, phone, key);
  phone.advanceTime(random.getInteger(200, 2_200));
  const frames = [key.cell, ...phone.drawing.overlays.map((box) => box.frame)];
  const pointer = { pointerId, ...pickPoint(random, random.pickItem(frames)) };
  if (random.getBoolean()) phone.sendEvent({ type: "touchMove", ...pointer });
  phone.sendEvent({ type: "touchUp", ...pointer });
};
