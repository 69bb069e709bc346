import { createFieldReport } from "@/keyboard/view/fieldText";

import { startKeyboard } from "./keyboard";

const macros = [{ trigger: "sig", expansion: "Best regards" }];
const DEVICE_HOSTS = ["ios", "android"] as const;

describe("a late timer", () => {
  test("deletes once instead of catching up", () => {
    const { phone, driver } = startKeyboard({ text: "abcdefgh‸" });
    driver.pressKey("delete");
    phone.time += 1_000;
    phone.advanceTime(99);
    expect(phone.field.getText()).toBe("abcdefg‸");
  });

  test("does not turn a long press into a tap", () => {
    const { phone, driver } = startKeyboard();
    driver.pressKey("2");
    phone.time += 400;
    driver.releasePointer();
    expect(phone.field.getText()).toBe("@‸");
  });
});

test("an early timer starts no hold", () => {
  const { phone, driver } = startKeyboard({ text: "ab‸" });
  driver.pressKey("delete");
  phone.sendEvent({ type: "wake" });
  expect(phone.field.getText()).toBe("ab‸");
});

test.each(DEVICE_HOSTS)(
  "plain typing does not wait for a stalled %s app",
  (host) => {
    const { phone, driver } = startKeyboard({ host, macros });
    phone.stallApp(60_000);
    driver.typeText("a b.");
    expect(phone.effects.filter(({ type }) => type === "insert")).toHaveLength(
      4,
    );
  },
);

test.each(DEVICE_HOSTS)(
  "a held Delete stops with the touch in a stalled %s app",
  (host) => {
    const { phone, driver } = startKeyboard({ host, text: "abcdefgh\n‸" });
    phone.stallApp(1_500);
    driver.holdKey("delete", 1_200);
    phone.runUntilIdle();
    expect(phone.field.getText()).toBe("abcdefg‸");
  },
);

describe("a host that never reports", () => {
  const startSilentHost = (text: string) =>
    startKeyboard({
      host: "android",
      text,
      macros,
      editor: { replyDelayMs: 1e9 },
    });

  test("gets a trigger as it was typed", () => {
    const { phone, driver } = startSilentHost("‸");
    driver.typeText("a sig b");
    phone.advanceTime(3_000);
    expect(phone.field.getText()).toBe("a sig b‸");
  });

  test("gets its own backspace, then the keys that followed", () => {
    const { phone, driver } = startSilentHost("a👍🏽‸");
    driver.tapKey("delete");
    driver.typeText("b");
    phone.advanceTime(3_000);
    expect(phone.effects.filter(({ type }) => type !== "haptic")).toEqual([
      { type: "backspace" },
      { type: "insert", text: "b" },
    ]);
  });

  test("loses no text to a line delete", () => {
    const { phone, driver } = startSilentHost("unseen ‸");
    driver.typeText("new");
    driver.tapKey("deleteLine");
    phone.advanceTime(3_000);
    expect(phone.field.getText()).toBe("unseen new‸");
    expect(phone.notices).toEqual(["This app didn't share its text."]);
  });
});

describe.each(DEVICE_HOSTS)("reports from %s that are 900 ms late", (host) => {
  const startLateHost = () => {
    const keyboard = startKeyboard({ host, text: "keep ‸", macros });
    keyboard.phone.field.options.replyDelayMs = 900;
    return keyboard;
  };

  test("keep the trigger being typed", () => {
    const { phone, driver } = startLateHost();
    driver.typeText("si");
    phone.advanceTime(3_000);
    driver.typeText("g ");
    phone.runUntilIdle();
    expect(phone.field.getText()).toBe("keep Best regards ‸");
  });

  test("do not make a word delete act on outdated text", () => {
    const { phone, driver } = startLateHost();
    driver.typeText("abcd");
    phone.advanceTime(600);
    driver.tapKey("deleteWord");
    phone.runUntilIdle();
    expect(phone.field.getText()).toBe("keep ‸");
  });
});

test.each([
  ["android", "space", "keep si ‸"],
  ["android", "deleteWord", "keep ‸"],
  ["android", "undo", "keep si‸"],
  ["ios", "deleteWord", "keep ‸"],
  ["ios", "undo", "keep si‸"],
] as const)(
  "after %s rejects a character, %s acts on its text",
  (host, keyId, expected) => {
    const { phone, driver } = startKeyboard({
      host,
      text: "keep ‸",
      macros,
      editor: { acceptsOnly: "si " },
    });
    driver.typeText("sig");
    driver.tapKey(keyId);
    phone.runUntilIdle();
    expect(phone.field.getText()).toBe(expected);
  },
);

// A scenario would fail at the erase, which removes other text than it names.
test.each([
  ["keep me ", "sig "],
  ["keep me", " too  "],
  ["keep 👍🏽", "sig "],
])(
  "Undo restores the full iOS field %j after the rewrite of %j",
  (text, typedText) => {
    const { phone, driver } = startKeyboard({
      host: "ios",
      text,
      macros,
      editor: { maxLength: text.length },
    });
    phone.field.isStrict = false;
    driver.typeText(typedText);
    expect(phone.field.value).not.toBe(text);
    driver.tapKey("undo");
    phone.runUntilIdle();
    expect(phone.field.getText()).toBe(`${text}‸`);
  },
);

test("Undo removes a cut paste that is longer than the context", () => {
  const { phone, driver } = startKeyboard({
    host: "android",
    text: "keep ‸",
    clipboard: "long text ".repeat(500),
    editor: { maxLength: 3_000 },
  });
  driver.tapKey("paste");
  expect(phone.field.value).toHaveLength(3_000);
  driver.tapKey("undo");
  phone.runUntilIdle();
  expect(phone.field.getText()).toBe("keep ‸");
});

test("typing resumes after a host contradicts every round trip", () => {
  const { phone, driver } = startKeyboard({ host: "ios", text: "a‸b" });
  driver.typeText("c");
  jest.spyOn(phone.field, "moveCursor").mockImplementation(() => {
    phone.field.before += "x";
  });
  driver.tapKey("deleteWord");
  driver.typeText("d");
  phone.runUntilIdle();
  expect(phone.field.getText()).toMatch(/^acx+d‸b$/);
});

test("a selection that the host hides is not retyped", () => {
  const { phone, driver } = startKeyboard({ text: "«word»" });
  const report = createFieldReport(phone.field.getSnapshot(), "notification");
  phone.sendEvent({
    type: "fieldReport",
    report: { ...report, selected: null },
  });
  driver.tapKey("cycleCase");
  expect(phone.field.getText()).toBe("«word»");
  expect(phone.drawing.notice).toBe("This app didn't share the selection.");
});

test("a paste that the controller cannot hold is refused", () => {
  const { phone } = startKeyboard({ text: "«a»" });
  phone.sendEvent({ type: "clipboardText", purpose: "paste", text: null });
  expect(phone.field.getText()).toBe("«a»");
  expect(phone.notices).toEqual([
    "Too long for the keyboard. Use the app's Paste.",
  ]);
});

test("Copy says so if the clip cannot be stored", () => {
  const { phone, driver } = startKeyboard({ text: "«a»" });
  phone.setFailures("shared", 0, 10);
  driver.tapKey("copy");
  expect(phone.clipboard.text).toBe("a");
  expect(phone.notices).toEqual([
    "Copied, but couldn't keep it in your clips.",
  ]);
});

test("List marks 1,000 lines", () => {
  const text = `«${"a\n".repeat(1_000)}»`;
  const { phone, driver } = startKeyboard({
    text,
    settings: { layout: "markdown" },
  });
  driver.tapKey("list");
  expect(phone.field.value).toBe("- a\n".repeat(1_000));
});

test.each(["list", "bold"])("%s refuses 1,001 lines", (keyId) => {
  const text = `«${"a\n".repeat(1_001)}»`;
  const { phone, driver } = startKeyboard({
    text,
    settings: { layout: "markdown" },
  });
  driver.tapKey(keyId);
  expect(phone.field.getText()).toBe(text);
  expect(phone.notices).toEqual(["Select at most 1,000 lines."]);
});
