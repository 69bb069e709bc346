import { describeProgress } from "@/features/Calibration/services/messages";
import {
  applyTouch,
  createProgress,
  type Progress,
} from "@/features/Calibration/services/progress";
import { SENTENCES } from "@/features/Calibration/services/sentences";
import { startKeyboard } from "@test/engine/keyboard";

import { getKeyPoint, KEYS } from "./calibrationHelpers";

const INITIAL_PROGRESS = createProgress("en");

/** Runs into the next cycle, so that errors also cross every sentence boundary. */
const TEXT = `${SENTENCES.en.join("")}the q`;
const ERROR_INDEXES = [...SENTENCES.en.join("")].map((_, index) => index);

const TYPING_ERRORS: Record<string, (index: number) => string> = {
  swapped: (index) =>
    TEXT.slice(0, index) +
    TEXT[index + 1] +
    TEXT[index] +
    TEXT.slice(index + 2),
  skipped: (index) => TEXT.slice(0, index) + TEXT.slice(index + 1),
  doubled: (index) => TEXT.slice(0, index + 1) + TEXT.slice(index),
};

const typeText = (text: string, dx = 0, dy = 0): Progress =>
  [...text].reduce(
    (progress, character) =>
      applyTouch(progress, KEYS, getKeyPoint(character, dx, dy)).progress,
    INITIAL_PROGRESS,
  );

/** Returns how far the learned offset that is furthest from (`dx`, `dy`) is. */
const getMaxDeviation = ({ offsets }: Progress, dx: number, dy: number) =>
  Math.max(
    ...offsets.map((offset) => Math.hypot(offset.dx - dx, offset.dy - dy)),
  );

test.each(SENTENCES.en)("%s is a lower-case pangram", (sentence) => {
  expect(sentence).toMatch(/^[a-z]+( [a-z]+)+$/);
  expect(new Set(sentence.replaceAll(" ", "")).size).toBe(26);
});

describe.each(Object.entries(TYPING_ERRORS))(
  "a %s character",
  (_name, createText) => {
    const texts = ERROR_INDEXES.map(createText);

    test.each([
      [0, 0],
      [0.3, 0],
      [-0.4, 0.3],
    ])("does not disturb a steady offset of (%d, %d)", (dx, dy) => {
      for (const text of texts) {
        expect(getMaxDeviation(typeText(text, dx, dy), dx, dy)).toBeCloseTo(0);
      }
    });

    test("does not lose the position in the sentence", () => {
      for (const text of texts)
        expect(typeText(text).textIndex).toBe(TEXT.length);
    });
  },
);

test("qiuck typed with centred taps does not turn a wide i into o", () => {
  const { offsets } = typeText("the qiuck brown fox");
  const { phone, driver } = startKeyboard({
    text: "f‸",
    stores: { shared: { calibration: { version: 2, items: offsets } } },
  });
  driver.tapKey("i", [0.35, 0]);
  expect(phone.field.before).toBe("fi");
});

test.each([
  ["neighbouring letters", 0.6, 0],
  ["function keys and the spacebar", 0, 0.6],
])("a steady offset onto %s is learned", (_name, dx, dy) => {
  const progress = [...TEXT].reduce((current, character) => {
    const point = getKeyPoint(character, character === " " ? 0 : dx, dy);
    return applyTouch(current, KEYS, point).progress;
  }, INITIAL_PROGRESS);
  expect(progress.offsets.filter(({ row }) => row > 0)).toMatchObject(
    Array(26).fill({ dx: expect.closeTo(dx), dy: expect.closeTo(dy) }),
  );
});

test("a near miss is a sample of the expected key", () => {
  expect(
    applyTouch(INITIAL_PROGRESS, KEYS, getKeyPoint("r", 0.4, -0.2)).sample,
  ).toEqual({
    row: 3,
    x: expect.closeTo(0.45),
    dx: expect.closeTo(-0.6),
    dy: expect.closeTo(-0.2),
  });
});

test.each([
  ["r", "", "Too far away to count. Tap “t”."],
  ["emoji", "the", "That key doesn't count. Tap space."],
  ["h", "", "You skipped one. That's fine. Tap “e”."],
  ["t", "t", "That extra tap doesn't count. Tap “h”."],
])("the middle of %s after %j is rejected", (keyId, typedText, expected) => {
  const { progress, sample } = applyTouch(
    typeText(typedText),
    KEYS,
    getKeyPoint(keyId),
  );
  expect(sample).toBeNull();
  expect(describeProgress(progress)).toBe(expected);
});
