import { runScenario } from "./runScenario";
import type { Scenario } from "./scenario";
import { TypeScriptRunner } from "./typescriptRunner";

const runWithFields = (fields: object) =>
  runScenario(new TypeScriptRunner(), {
    name: "",
    steps: [],
    ...fields,
  } as Scenario);

test.each([
  ['Unknown scenario field "macro"', { macro: [] }],
  ['Unknown step {"tab":"a"}', { steps: [{ tab: "a" }] }],
  ['Unknown step field "ms"', { steps: [{ tap: "a", ms: 5 }] }],
  ['Unknown editor option "delay"', { editor: { delay: 5 } }],
  ['Unknown trait "locked"', { traits: { locked: true } }],
  ['Unknown expectation "txt"', { expect: { txt: "‸" } }],
  ['"host" must be one of exact, ios, android', { host: "iphone" }],
  ['"ms" must be a non-negative number', { steps: [{ hold: "a" }] }],
])("a malformed scenario throws: %s", (message, fields) => {
  expect(() => runWithFields(fields)).toThrow(message);
});

test("a scenario waits for an app that is stalled past its last step", () => {
  const steps = [{ stall: 5_000 }, { type: "ab" }];
  expect(runWithFields({ host: "android", steps }).text).toBe("ab‸");
});

test("an erase that races with the app and removes other text throws", () => {
  const steps = [{ stall: 500 }, { tap: "delete" }, { host: "a‸b" }];
  expect(() => runWithFields({ text: "ab‸", steps })).toThrow(
    'Erased "a" instead of "b"',
  );
});
