import { findCharacterKey } from "@/features/Calibration/services/drawnKeys";
import type { KeyDrawing } from "@/schema/drawing";
import { startKeyboard } from "@test/engine/keyboard";

export const KEYS = startKeyboard().phone.drawing.keys;

export const getKey = (keyId: string, keys: KeyDrawing[] = KEYS) =>
  keys.find(({ id }) => id === keyId) ?? findCharacterKey(keys, keyId)!;

/** `dx` and `dy` are fractions of the cell, from its centre. */
export const getKeyPoint = (keyId: string, dx = 0, dy = 0) => {
  const { x, y, width, height } = getKey(keyId).cell;
  return { x: x + (0.5 + dx) * width, y: y + (0.5 + dy) * height };
};
