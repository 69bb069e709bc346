import { startKeyboard } from "./keyboard";

const openPanelWithClip = (text: string) => {
  const keyboard = startKeyboard({
    stores: { shared: { "clip:a": { version: 1, text, sequence: 1 } } },
  });
  keyboard.driver.tapKey("clips");
  return keyboard;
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
