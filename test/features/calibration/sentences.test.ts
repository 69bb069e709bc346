import { findCharacterKey } from "@/features/Calibration/services/drawnKeys";
import {
  applyTouch,
  createProgress,
} from "@/features/Calibration/services/progress";
import { SENTENCES } from "@/features/Calibration/services/sentences";
import { LANGUAGE_CATALOG } from "@/keyboard/config/languages/catalog";
import { getCenter } from "@/keyboard/engine/geometry";
import { isLetter } from "@/records/characters";
import { startKeyboard } from "@test/engine/keyboard";
import { getLetterFrequency } from "@test/engine/letterFrequency";

describe.each(LANGUAGE_CATALOG)("the $englishName sentences", ({ tag }) => {
  const { keys } = startKeyboard({ settings: { languages: [tag] } }).phone
    .drawing;
  const touchedKeys = [...SENTENCES[tag].join("")].map((character) =>
    findCharacterKey(keys, character)!,
  );

  test("take one touch per character", () => {
    const { textIndex } = touchedKeys.reduce(
      (progress, { cell }) =>
        applyTouch(progress, keys, getCenter(cell)).progress,
      createProgress(tag),
    );
    expect(textIndex).toBe(touchedKeys.length);
  });

  test("use every letter key with a frequency above 0.5%", () => {
    const unusedIds = keys
      .filter(
        (key) =>
          key.isRemappable && isLetter(key.id) && !touchedKeys.includes(key),
      )
      .map(({ id }) => id)
      .filter((id) => getLetterFrequency(tag, id) > 0.005);
    expect(unusedIds).toEqual([]);
  });
});
