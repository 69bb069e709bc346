import { LIMITS } from "@/schema/limits";
import { formatRecord, listClipTexts } from "@test/fixtures/records";

import { type Keyboard, startKeyboard } from "./keyboard";

const openPanelWithClip = (text: string) => {
  const keyboard = startKeyboard({
    stores: { shared: { "clip:a": { version: 1, text, sequence: 1 } } },
  });
  keyboard.driver.tapKey("clips");
  return keyboard;
};

const chooseMenuItem = ({ phone, driver }: Keyboard, label: string) => {
  driver.pressKey("clip:0");
  phone.advanceTime(500);
  driver.choosePopupCell(label);
  driver.releasePointer();
};

test("a clip's label is its start on one line", () => {
  const { driver } = openPanelWithClip("\n  if (a) {\r\n    b();");
  expect(driver.findKey("clip:0")?.spokenName).toBe("if (a) { b();");
});

test("a clip that is longer than its label is pasted whole", () => {
  const text = " word\n".repeat(100);
  const { phone, driver } = openPanelWithClip(text);
  driver.tapKey("clip:0");
  expect(phone.field.getText()).toBe(`${text}‸`);
});

test("a clip that the app deleted while the panel was open is not pasted", () => {
  const { phone, driver } = openPanelWithClip("secret");
  phone.setEntry("shared", "clip:a", null);
  driver.tapKey("clip:0");
  expect(phone.field.getText()).toBe("‸");
  expect(phone.drawing.notice).toBe("That clip is no longer available.");
});

test("a long link shows its start and its end", () => {
  const { driver } = openPanelWithClip(
    `https://example.org/${"docs/".repeat(80)}install`,
  );
  const lines = driver.findKey("clip:0")?.box.labels.map(({ text }) => text);
  expect(lines).toEqual(["https://example.org/", "…s/docs/docs/install"]);
});

test("a clip of whitespace is described in words", () => {
  const { driver } = openPanelWithClip("  \t\r\n");
  expect(driver.findKey("clip:0")?.spokenName).toBe(
    "Space ×2, Tab ×1, Line break ×1",
  );
});

test("the Clips tab is empty when only macros are permitted", () => {
  const { driver } = startKeyboard({
    host: "android",
    fullAccess: false,
    macros: [{ trigger: "sig", expansion: "Best regards" }],
    stores: { shared: { "clip:a": { version: 1, text: "one", sequence: 1 } } },
  });
  driver.tapKey("clips");
  driver.tapKey("clipsTab");
  expect(driver.findKey("clip:0")).toBeUndefined();
});

test("the 101st pin is refused with the limit", () => {
  const keyboard = openPanelWithClip("one");
  const pinnedClip = formatRecord({ text: "pin", pinned: true, sequence: 0 });
  for (let index = 0; index < LIMITS.pinCount; index += 1)
    keyboard.phone.setEntry("shared", `clip:pin${index}`, pinnedClip);
  chooseMenuItem(keyboard, "Pin");
  expect(keyboard.phone.drawing.notice).toBe(
    "You can pin at most 100 clips. Unpin one first.",
  );
});

test.each(["Pin", "Delete"])("a failed %s is reported", (label) => {
  const keyboard = openPanelWithClip("one");
  keyboard.phone.setFailures("shared", 0, 2);
  chooseMenuItem(keyboard, label);
  expect(keyboard.phone.drawing.notice).toBe("Couldn't save. Try again.");
});

test("expiry stops as soon as the app turns it off", () => {
  const copiedAt = "2020-01-01T00:00:00.000Z";
  const { phone, driver } = startKeyboard({
    settings: { clipExpiry: "hour" },
    stores: {
      shared: { "clip:a": { version: 1, text: "old", sequence: 1, copiedAt } },
    },
  });
  phone.setEntry("shared", "settings", formatRecord({ clipExpiry: "never" }));
  driver.tapKey("clips");
  expect(listClipTexts(phone.stores.shared)).toEqual(["old"]);
});
