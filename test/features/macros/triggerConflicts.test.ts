import { createMacro } from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";

import { describeTriggerConflicts } from "@/features/Macros/services/triggerConflicts";
import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import type { Macro } from "@/schema/records";

const english = KEYBOARD_RESOURCES.loadLanguage("en");

const createImmediate = (trigger: string) =>
  createMacro(trigger, "text", { immediate: true });
const createPropagating = (trigger: string) =>
  createMacro(trigger, "text", { propagateCase: true });

const getWarning = (edited: Macro, ...others: Macro[]) =>
  describeTriggerConflicts(english, intlGraphemes, [edited, ...others], edited);

const HIDDEN_WARNING =
  "“;s” expands at once, before you can finish typing “;sig”.";

test("an immediate macro warns of the trigger that it hides", () => {
  expect(getWarning(createImmediate(";s"), createMacro(";sig"))).toBe(
    HIDDEN_WARNING,
  );
});

test("a hidden macro warns of the one that hides it", () => {
  expect(getWarning(createMacro(";sig"), createImmediate(";s"))).toBe(
    HIDDEN_WARNING,
  );
});

test("several hidden triggers are counted", () => {
  expect(
    getWarning(createImmediate(";s"), createMacro(";sig"), createMacro(";sql")),
  ).toMatch(/2 triggers/);
});

test("an immediate trigger hides one that has it after punctuation", () => {
  expect(getWarning(createImmediate("s"), createMacro(";sig"))).toMatch(
    /“;sig”/,
  );
});

test("an immediate trigger hides a propagated spelling", () => {
  expect(getWarning(createImmediate("BT"), createPropagating("btw"))).toMatch(
    /“BTW”/,
  );
});

test.each([
  [createPropagating("btw"), createMacro("BTW")],
  [createMacro("BTW"), createPropagating("btw")],
])("a clash of cases is reported for $trigger", (edited, other) => {
  expect(getWarning(edited, other)).toBe(
    "Typing “BTW” expands the macro “BTW”, not “btw”.",
  );
});

test.each([
  [
    "a prefix that waits for a terminator",
    createMacro(";s"),
    createMacro(";sig"),
  ],
  ["a trigger inside a word", createImmediate("sig"), createMacro("design")],
  ["a suffix", createImmediate("sig"), createMacro(";sig")],
  [
    "a repeated trigger, which is an error",
    createImmediate("sig"),
    createMacro("sig"),
  ],
  [
    "a disabled macro",
    createImmediate(";s"),
    createMacro(";sig", "text", { enabled: false }),
  ],
])("there is no warning for %s", (_name, edited, other) => {
  expect(getWarning(edited, other)).toBeNull();
});
