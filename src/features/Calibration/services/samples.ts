import type { Drawing, KeyDrawing } from "@/schema/drawing";
import type { Point } from "@/schema/geometry";
import { findNearestIndex, getCenter } from "@/keyboard/engine/geometry";
import type { KeyOffset } from "@/records/calibration";
import { clamp, LIMITS } from "@/records/limits";

/** One touch's offset from its key's centre, in fractions of the cell size. */
export type Sample = Omit<KeyOffset, "n">;

export type Rejection = "functionKey" | "tooFar";

const SPACE_KEY_ID = "space";

/** In pt. Keeps a touch on a neighbour's centre in range despite rounding. */
const DISTANCE_TOLERANCE = 1;

const isCharacterKey = (key: KeyDrawing): boolean =>
  key.isRemappable || key.id === SPACE_KEY_ID;

/** Measures a touch at `point` against the key of `expectedCharacter`. */
export const measureTouch = (
  { keys, panel }: Drawing,
  point: Point,
  expectedCharacter: string,
): Sample | Rejection => {
  const touchedKey =
    keys[
      findNearestIndex(
        keys.map((key) => key.cell),
        point,
      )
    ];
  const keyId = expectedCharacter === " " ? SPACE_KEY_ID : expectedCharacter;
  const cell = keys.find((key) => key.id === keyId)?.cell;
  const letterCell = keys.find((key) => key.id === "a")?.cell;
  if (
    panel !== "letters" ||
    !cell ||
    !letterCell ||
    !isCharacterKey(touchedKey)
  ) {
    return "functionKey";
  }

  const center = getCenter(cell);
  const offset = { x: point.x - center.x, y: point.y - center.y };
  // Half a letter key past either edge: one key from the centre for a letter.
  const maxOffsetX = (cell.width + letterCell.width) / 2;
  if (
    Math.abs(offset.x) > maxOffsetX + DISTANCE_TOLERANCE ||
    Math.abs(offset.y) > cell.height + DISTANCE_TOLERANCE
  ) {
    return "tooFar";
  }
  return {
    keyId,
    dx: clamp(offset.x / cell.width, -1, 1),
    dy: clamp(offset.y / cell.height, -1, 1),
  };
};

/** Updates the running mean of the sample's key. */
export const addSample = (
  offsets: KeyOffset[],
  sample: Sample,
): KeyOffset[] => {
  const previous = offsets.find(({ keyId }) => keyId === sample.keyId);
  if (previous === undefined) return [...offsets, { ...sample, n: 1 }];
  const { keyId, dx, dy, n } = previous;
  const updated = {
    keyId,
    dx: (dx * n + sample.dx) / (n + 1),
    dy: (dy * n + sample.dy) / (n + 1),
    n: Math.min(n + 1, LIMITS.samplesPerKey),
  };
  return offsets.map((offset) => (offset === previous ? updated : offset));
};
