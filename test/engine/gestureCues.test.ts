import { startKeyboard } from "./keyboard";

test.each([
  "copy",
  "undo",
  "heading",
  "emoji",
  "space",
  "delete",
  "return",
  "q",
])("%s shows a hint for its swipe", (keyId) => {
  const { driver } = startKeyboard({ settings: { layout: "markdown" } });
  expect(driver.findKey(keyId)?.box.labels).toHaveLength(2);
});

test.each([
  ["space", "Cursor left", "one tw‸o"],
  ["delete", "Delete word", "one ‸"],
  ["q", "Capital Q", "one twoQ‸"],
  ["q", "Backtick", "one two`‸"],
  ["list", "Quote", "> one two‸"],
])("a screen reader can use %s's action %s", (keyId, action, expectedText) => {
  const { phone, driver } = startKeyboard({
    text: "one two‸",
    settings: { layout: "markdown" },
  });
  const actionIndex = driver.findKey(keyId)!.actions.indexOf(action);
  phone.sendEvent({ type: "activateKey", keyId, actionIndex });
  phone.runUntilIdle();
  expect(phone.field.getText()).toBe(expectedText);
});

test("the spacebar shows that it has become a trackpad", () => {
  const { phone, driver } = startKeyboard();
  driver.pressKey("space");
  phone.advanceTime(400);
  expect(phone.drawing.overlays[0].labels[0].text).toContain("Cursor");
});

test("a slide from Delete shows the words that it marks", () => {
  const { phone, driver } = startKeyboard({ text: "one two three‸" });
  driver.pressKey("delete");
  driver.movePointer([-50, 0]);
  phone.advanceTime(150);
  expect(phone.drawing.status).toBe("Release to delete: two three");
});

test("with five rows, the spacebar shows an armed Ctrl", () => {
  const { driver } = startKeyboard({
    host: "android",
    field: "terminal",
    settings: { rowMode: 5 },
  });
  for (const keyId of ["tools", "ctrl", "letters"]) driver.tapKey(keyId);
  expect(driver.findKey("space")?.box.labels[0].text).toBe("Ctrl");
});
