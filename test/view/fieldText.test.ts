import { applyTextEffects, createFieldReport } from "@/keyboard/view/fieldText";

import { intlGraphemes } from "../standIns/graphemes";

const createText = ([before, selected, after]) => ({ before, selected, after });

test.each([
  [{ type: "insert", text: "x" }, ["a", "b", "c"], ["ax", "", "c"]],
  [{ type: "erase", text: "bc" }, ["abc", "", "d"], ["a", "", "d"]],
  [{ type: "erase", text: "x" }, ["abc", "", "d"], ["abc", "", "d"]],
  [{ type: "eraseSelection" }, ["a", "b", "c"], ["a", "", "c"]],
  [{ type: "backspace" }, ["a👍🏽", "", "c"], ["a", "", "c"]],
  [{ type: "backspace" }, ["a", "b", "c"], ["a", "", "c"]],
  [{ type: "select", anchorOffset: -1 }, ["ab", "", "c"], ["a", "b", "c"]],
  [{ type: "select", anchorOffset: 1 }, ["a", "", "bc"], ["a", "b", "c"]],
  [{ type: "move", offset: 1 }, ["a", "", "bc"], ["ab", "", "c"]],
  [{ type: "move", offset: -5 }, ["a", "", "bc"], ["", "", "abc"]],
  [
    { type: "collapseSelection", toEnd: true },
    ["a", "b", "c"],
    ["ab", "", "c"],
  ],
  [
    { type: "collapseSelection", toEnd: false },
    ["a", "b", "c"],
    ["a", "", "bc"],
  ],
])("%j turns %j into %j", (effect, initial, expected) => {
  expect(
    applyTextEffects(intlGraphemes, createText(initial), [effect]),
  ).toEqual(createText(expected));
});

test("a report of a short text reaches both ends", () => {
  expect(
    createFieldReport(createText(["a", "b", "c"]), "notification"),
  ).toMatchObject({
    before: "a",
    selected: "b",
    after: "c",
    reachesStart: true,
    reachesEnd: true,
  });
});

test("a report of a long text is cut between code points", () => {
  const text = `a${"😀".repeat(5_000)}a`;
  expect(
    createFieldReport(createText([text, "", text]), "notification"),
  ).toMatchObject({
    before: expect.stringMatching(/^😀{511,512}a$/u),
    after: expect.stringMatching(/^a😀{511,512}$/u),
    reachesStart: false,
    reachesEnd: false,
  });
});
