import { TAP_RESOLUTION } from "@/keyboard/config/parameters/tapModel";
import { compileTapModel, TAP_MODEL_IDS } from "@/keyboard/config/tapModels";
import { compilePairCosts } from "@/keyboard/config/tapModels/pairCosts";
import { findPairRow, getPairCost } from "@/keyboard/engine/tap/pairCosts";
import type { TapModel } from "@/schema/tapModel";

import { countPairs } from "../../scripts/tapModels/countPairs";

const buildModel = (sentence: string, locale: string): TapModel =>
  compilePairCosts(
    { source: "", ...countPairs(`${sentence} `.repeat(5_000), locale) },
    "prose",
  );

const getCost = (model: TapModel, text: string, output: string): number =>
  getPairCost(model, findPairRow(model, text)!, [output]);

test.each(TAP_MODEL_IDS)("the %s model has a cost for every pair", (id) => {
  const { symbols, aliases, rows } = compileTapModel(id);
  expect(aliases).toHaveLength(symbols.length);
  expect(rows.map(({ costs }) => costs.length)).toEqual(
    Array(symbols.length).fill(symbols.length),
  );
});

test("a cost is the negative log of the pair's probability", () => {
  expect(getCost(buildModel("да до до до", "ru"), "д", "а")).toBeCloseTo(
    Math.log(4),
    1,
  );
});

test.each([
  ["an unseen pair", "д"],
  ["an unknown character", "q"],
  ["an output of several units", "😀"],
])("%s has the maximum cost", (_name, output) => {
  expect(getCost(buildModel("да", "ru"), "д", output)).toBeCloseTo(
    TAP_RESOLUTION.maxPairCost,
  );
});

test.each([
  ["tr", "ış ik", "I", "ş"],
  ["tr", "ış ik", "İ", "k"],
  ["el", "ένα εγώ", "Έ", "ν"],
  ["el", "σας", "Σ", "α"],
])(
  "in %s (%s), %s counts as its lower case",
  (locale, sentence, capital, next) => {
    expect(getCost(buildModel(sentence, locale), capital, next)).toBe(0);
  },
);

test("a rare first letter turns the model off for its word", () => {
  expect(findPairRow(buildModel("да", "ru"), "да а")).toBeNull();
});
