import { startKeyboard } from "./keyboard";

const openEmojiPanel = () => {
  const keyboard = startKeyboard();
  keyboard.driver.tapKey("emoji");
  return keyboard;
};

test("a short swipe on the emoji grid turns the page", () => {
  const { driver } = openEmojiPanel();
  driver.swipeKey("😄", [-20, 0]);
  expect(driver.findKey("page")?.spokenName).toBe("Page 2 / 4");
});

test("a swipe that starts on an empty cell turns the page", () => {
  const { driver } = openEmojiPanel();
  driver.tapKey("😀");
  driver.tapKey("category:0");
  driver.pressKey("😀", [4, 2]);
  driver.movePointer([-40, 0]);
  driver.releasePointer();
  expect(driver.findKey("category:1")?.isSelected).toBe(true);
});

describe.each([
  { keyId: "taller", heightPct: 75, expectedHeight: 392 },
  { keyId: "shorter", heightPct: 140, expectedHeight: 210 },
])("repeated taps on $keyId", ({ keyId, heightPct, expectedHeight }) => {
  test.each([0.05, 0.5, 0.95])(
    "stay on the key at %d of its height",
    (fraction) => {
      const { phone, driver } = startKeyboard({ settings: { heightPct } });
      driver.tapKey("tools");
      driver.tapKey("settings");
      const { cell } = driver.findKey(keyId)!;
      const distanceFromBottom =
        phone.drawing.height - cell.y - fraction * cell.height;
      for (let tapCount = 0; tapCount < 13; tapCount += 1) {
        const pointer = {
          pointerId: 1,
          x: cell.x + cell.width / 2,
          y: phone.drawing.height - distanceFromBottom,
        };
        phone.sendEvent({ type: "touchDown", ...pointer });
        phone.sendEvent({ type: "touchUp", ...pointer });
        phone.advanceTime(150);
      }
      expect(phone.drawing.height).toBe(expectedHeight);
    },
  );
});
