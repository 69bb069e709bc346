import { startKeyboard } from "./keyboard";

const macros = [{ trigger: "sig", expansion: "Best regards" }];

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

describe("a host that never reports", () => {
  const startSilentHost = (text: string) => {
    const keyboard = startKeyboard({ host: "android", text, macros });
    keyboard.phone.reportDelayMs = 1e9;
    keyboard.phone.reopenKeyboard();
    return keyboard;
  };

  test("gets macros", () => {
    const { phone, driver } = startSilentHost("‸");
    driver.typeText("a sig ");
    expect(phone.field.getText()).toBe("a Best regards ‸");
  });

  test("gets its own backspace, then the keys that followed", () => {
    const { phone, driver } = startSilentHost("a👍🏽‸");
    driver.tapKey("delete");
    driver.typeText("bc");
    phone.advanceTime(1_000);
    expect(phone.field.getText()).toBe("abc‸");
    expect(phone.wakeTime).toBeNull();
  });

  test("loses no unseen text to a line delete", () => {
    const { phone, driver } = startSilentHost("unseen ‸");
    driver.typeText("new");
    driver.tapKey("deleteLine");
    phone.advanceTime(1_000);
    expect(phone.field.getText()).toBe("unseen ‸");
  });
});

describe.each(["ios", "android"] as const)(
  "reports from %s that are 900 ms late",
  (host) => {
    const startLateHost = () => {
      const keyboard = startKeyboard({ host, text: "keep ‸", macros });
      keyboard.phone.reportDelayMs = 900;
      return keyboard;
    };

    test("keep the trigger being typed", () => {
      const { phone, driver } = startLateHost();
      driver.typeText("si");
      phone.advanceTime(2_000);
      driver.typeText("g ");
      expect(phone.field.getText()).toBe("keep Best regards ‸");
    });

    test("do not make a word delete act on outdated text", () => {
      const { phone, driver } = startLateHost();
      driver.typeText("abcd");
      phone.advanceTime(600);
      driver.tapKey("deleteWord");
      expect(phone.field.getText()).toBe("keep ‸");
    });
  },
);

describe.each(["ios", "android"] as const)(
  "when the %s host rejects a character",
  (host) => {
    const typeRejectedCharacter = () => {
      const keyboard = startKeyboard({ host, text: "keep ‸", macros });
      keyboard.driver.typeText("si");
      jest
        .spyOn(keyboard.phone.field, "applyEffect")
        .mockImplementation((effect) => effect.type === "insert");
      keyboard.driver.typeText("g");
      jest.restoreAllMocks();
      return keyboard;
    };

    test.each([
      ["space", "keep si ‸"],
      ["deleteWord", "keep ‸"],
      ["undo", "keep si‸"],
    ])("%s acts on the host's text", (keyId, expected) => {
      const { phone, driver } = typeRejectedCharacter();
      driver.tapKey(keyId);
      expect(phone.field.getText()).toBe(expected);
    });
  },
);

test("a selection that the host hides is not retyped", () => {
  const { phone, driver } = startKeyboard({ text: "«word»" });
  phone.sendEvent({
    type: "fieldReport",
    report: { ...phone.createReport(), selected: null },
  });
  driver.tapKey("cycleCase");
  expect(phone.field.getText()).toBe("«word»");
  expect(phone.drawing.notice).toBe("This app didn't share the selection.");
});

test("a heading is refused if the host stops reporting before the line start", () => {
  const text = `${"word ".repeat(40)}‸`;
  const { phone, driver } = startKeyboard({
    host: "ios",
    text,
    settings: { layout: "markdown" },
  });
  phone.reportDelayMs = 60_000;
  driver.tapKey("heading");
  phone.advanceTime(1_000);
  expect(phone.field.getText()).toBe(text);
  expect(phone.drawing.notice).toBe("This app didn't share the line.");
});
