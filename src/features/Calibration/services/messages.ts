import { formatCount } from "@/common/format";
import { getMeanOffset } from "@/keyboard/engine/tap/tapTargets";
import type { KeyOffset } from "@/records/calibration";

import type { Progress } from "./calibrationStore";
import { getSentence } from "./sentences";

/** A smaller mean offset, in fractions of a key, is described as centred. */
const MIN_DESCRIBED_OFFSET = 0.05;

export const describeProgress = ({
  completedSentenceCount,
  characterIndex,
  rejection,
}: Progress): string => {
  const character = getSentence(completedSentenceCount)[characterIndex];
  const instruction = character === " " ? "Tap space." : `Tap “${character}”.`;
  if (rejection === "tooFar") return `Too far away to count. ${instruction}`;
  if (rejection === "functionKey")
    return `That key doesn't count. ${instruction}`;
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
