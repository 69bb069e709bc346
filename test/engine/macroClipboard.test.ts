import { startPhoneWithApp } from "@test/storage/phoneWithApp";

import { MACRO_NOTICES, MACROS } from "@/keyboard/config/parameters/macros";

const SLOW_READ_MS = 3_000;

/** Fires a macro whose clipboard read takes `delayMs`, and types on. */
const typeBehindClipboard = (delayMs: number) => {
  const { phone, runSteps } = startPhoneWithApp({
    macros: [{ trigger: "cb", expansion: "<{{clipboard}}>", variables: true }],
    clipboard: "a",
  });
  phone.clipboardDelayMs = delayMs;
  runSteps({ type: "cb ok" });
  return { phone, runSteps };
};

test("keys typed during a slow read keep their order", () => {
  const { runSteps } = typeBehindClipboard(SLOW_READ_MS);
  expect(runSteps({ wait: SLOW_READ_MS }).text).toBe("<a> ok‸");
});

test("a macro reads the clipboard once", () => {
  const { phone } = typeBehindClipboard(SLOW_READ_MS);
  phone.runUntilIdle();
  expect(
    phone.effects.filter(({ type }) => type === "readClipboardText"),
  ).toHaveLength(1);
});

test("after a timeout the keys are typed, and the late answer is dropped", () => {
  const delayMs = MACROS.clipboardTimeoutMs * 2;
  const { phone, runSteps } = typeBehindClipboard(delayMs);
  expect(runSteps({ wait: delayMs }).text).toBe("cb ok‸");
  expect(phone.notices).toEqual([MACRO_NOTICES.unreadableClipboard]);
});

test("a clipboard that is too large leaves the typed text", () => {
  const { phone, runSteps } = typeBehindClipboard(SLOW_READ_MS);
  phone.sendEvent({ type: "clipboardText", purpose: "macro", text: null });
  expect(runSteps().text).toBe("cb ok‸");
  expect(phone.notices).toEqual([MACRO_NOTICES.unreadableClipboard]);
});

test("nothing is erased if the app changes the text during the read", () => {
  const { runSteps } = typeBehindClipboard(SLOW_READ_MS);
  expect(runSteps({ host: "x cb‸" }, { wait: SLOW_READ_MS }).text).toBe(
    "x cb ok‸",
  );
});

test("the clipboard is not inserted if the phone locks during the read", () => {
  const { runSteps } = typeBehindClipboard(SLOW_READ_MS);
  const { text } = runSteps(
    { traits: { isLocked: true } },
    { wait: SLOW_READ_MS },
  );
  expect(text).toBe("cb ok‸");
});
