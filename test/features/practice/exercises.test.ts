import { findNextExerciseId } from "@/features/Practice/services/exercises";
import { LANGUAGE_CATALOG } from "@/keyboard/config/languages/catalog";
import { EXERCISE_IDS } from "@/records/practice";
import { LAYOUTS } from "@/schema/settings";

import { type DriverOptions, ExerciseDriver } from "./exerciseDriver";

jest.useFakeTimers();

const listCompletedExercises = (options: DriverOptions) =>
  EXERCISE_IDS.filter((exerciseId) => {
    const driver = new ExerciseDriver(exerciseId, options);
    driver.followInstructions();
    return driver.onComplete.mock.calls.length === 1;
  });

describe("following the instructions completes every exercise", () => {
  test.each<DriverOptions>([
    ...LAYOUTS.flatMap((layout) =>
      [5, 6].map((rowMode) => ({ settings: { layout, rowMode } })),
    ),
    ...LANGUAGE_CATALOG.flatMap(({ tag }): DriverOptions[] => [
      { languageIds: [tag] },
      { languageIds: [tag], settings: { layout: "coding", rowMode: 5 } },
    ]),
    { languageIds: ["en:dvorak"] },
    { settings: { raw: true } },
    { settings: { autoCapitals: true } },
    { settings: { position: "split", wideSpacebar: true } },
    { host: { hasFullAccess: false } },
    { host: { width: 844, screenHeight: 390, isLandscape: true } },
  ])("with %j", (options) => {
    expect(listCompletedExercises(options)).toEqual(EXERCISE_IDS);
  });
});

describe("the same result by another gesture does not count", () => {
  test("a symbol from the hold popup", () => {
    const driver = new ExerciseDriver("symbols");
    driver.choosePopupCell("2", "@");
    expect(driver.getText().before).toBe("@");
    expect(driver.getStepIndex()).toBe(0);
  });

  test("a capital with Shift", () => {
    const driver = new ExerciseDriver("capitals");
    driver.tapKeys("shift", "h");
    expect(driver.getText().before).toBe("H");
    expect(driver.getStepIndex()).toBe(0);
  });

  test("a cursor move with the arrow key", () => {
    const driver = new ExerciseDriver("trackpad");
    driver.tapKeys("tools", ...Array(5).fill("left"));
    expect(driver.getText().before).toBe("sum(");
    expect(driver.getStepIndex()).toBe(0);
  });

  test("an expansion typed in full", () => {
    const driver = new ExerciseDriver("macro");
    for (const word of ["be", "right", "back"])
      driver.tapKeys(...word, "space");
    expect(driver.getText().before).toBe("be right back ");
    expect(driver.getStepIndex()).toBe(0);
  });
});

test("a slide that misses the brackets does not count", () => {
  const driver = new ExerciseDriver("trackpad");
  driver.dragKey("space", [-32, 0]);
  expect(driver.getStepIndex()).toBe(0);
});

test("without spaceSlide, the trackpad exercise teaches the hold", () => {
  const driver = new ExerciseDriver("trackpad", {
    settings: { spaceSlide: false },
  });
  expect(driver.getStep().instruction).toMatch(/^Hold the spacebar/);
  driver.dragKey("space", [-40, 0], 500);
  expect(driver.onComplete).toHaveBeenCalled();
});

test.each([
  ["symbols", ["ar", "ru"], "ar"],
  ["capitals", ["ar", "ru"], "ru"],
  ["capitals", ["ka"], "en"],
  ["search", ["ru", "de"], "de"],
] as const)(
  "%s with the languages %j runs in %s",
  (exerciseId, languageIds, expectedTag) => {
    const driver = new ExerciseDriver(exerciseId, {
      languageIds: [...languageIds],
    });
    expect(driver.getDrawing().languageTag).toBe(expectedTag);
  },
);

test("on the wrong panel, the key back to the letters is highlighted", () => {
  const driver = new ExerciseDriver("capitals");
  driver.tapKeys("emoji");
  expect(driver.getHighlightedKeyId()).toBe("letters");
});

test("a completed exercise is reported once", () => {
  const driver = new ExerciseDriver("capitals");
  driver.dragKey("h", [0, -24]);
  driver.dragKey("h", [0, -24]);
  expect(driver.onComplete).toHaveBeenCalledTimes(1);
});

describe("findNextExerciseId", () => {
  test("skips a completed exercise", () => {
    expect(findNextExerciseId("symbols", ["capitals"])).toBe("accents");
  });

  test("skips none during a repetition", () => {
    expect(findNextExerciseId("symbols", [...EXERCISE_IDS])).toBe("capitals");
  });
});
