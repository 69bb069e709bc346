import { formatCount } from "@/common/format";
import { getMeanOffset } from "@/keyboard/engine/tap/calibration";
import type { KeyOffset } from "@/schema/calibration";

import type { Progress, Rejection } from "./progress";
import { getCharacterAt, locateCharacter } from "./sentences";

/** A smaller mean offset, in fractions of a key, is described as centred. */
const MIN_DESCRIBED_OFFSET = 0.05;

const REJECTION_MESSAGES: Record<Rejection, string> = {
  skip: "You skipped one. That's fine.",
  repeat: "That extra tap doesn't count.",
  functionKey: "That key doesn't count.",
  tooFar: "Too far away to count.",
};

const INVISIBLE_CHARACTER_NAMES: Record<string, string | undefined> = {
  " ": "space",
  "\u200c": "half-space",
};

export const describeProgress = ({
  sentences,
  textIndex,
  rejection,
}: Progress): string => {
  if (rejection !== null) {
    const character = getCharacterAt(sentences, textIndex);
    const keyName = INVISIBLE_CHARACTER_NAMES[character] ?? `“${character}”`;
    return `${REJECTION_MESSAGES[rejection]} Tap ${keyName}.`;
  }
  const { characterIndex, completedSentenceCount } = locateCharacter(
    sentences,
    textIndex,
  );
  return completedSentenceCount > 0 && characterIndex === 0
    ? `${formatCount(completedSentenceCount, "sentence")} done. Stop any time.`
    : "Type as usual. Don't fix near misses.";
};

export const describeOffsets = (offsets: KeyOffset[]): string => {
  if (offsets.length === 0)
    return "Type the sentence to see a dot on each key.";
  const { x, y } = getMeanOffset(offsets);
  const directions = [
    Math.abs(y) >= MIN_DESCRIBED_OFFSET && (y < 0 ? "high" : "low"),
    Math.abs(x) >= MIN_DESCRIBED_OFFSET &&
      (x < 0 ? "to the left" : "to the right"),
  ].filter(Boolean);
  return directions.length === 0
    ? "On average, you tap the middle of each key."
    : `You tend to tap ${directions.join(" and ")}. The keyboard allows for that near key edges.`;
};
