import { METRICS } from "@/keyboard/config/parameters/metrics";

import { SCREENS } from "../fuzz/hostActions";
import type { Scenario } from "../replay/scenario";
import { startKeyboard } from "./keyboard";
import { containsRect } from "./rectangles";

const pressKey = (
  scenario: Partial<Scenario>,
  keyId: string,
  durationMs = 0,
) => {
  const { phone, driver } = startKeyboard(scenario);
  driver.pressKey(keyId);
  phone.advanceTime(durationMs);
  // The first overlay is the pressed key.
  return {
    overlay: phone.drawing.overlays[1],
    cell: driver.findKey(keyId)!.cell,
  };
};

describe.each([
  ["preview", 0],
  ["popup", 400],
])("the %s on Android", (_, durationMs) => {
  test("is above the keyboard below 85% height", () => {
    const { frame } = pressKey(
      { host: "android", settings: { heightPct: 80 } },
      "n",
      durationMs,
    ).overlay;
    expect(frame.y + frame.height).toBeCloseTo(0);
  });

  test("is directly above its key from 85% height", () => {
    const { overlay, cell } = pressKey(
      { host: "android", settings: { heightPct: 85 } },
      "n",
      durationMs,
    );
    expect(overlay.frame.y + overlay.frame.height).toBeCloseTo(cell.y);
  });
});

test.each([{ settings: { popups: false } }, { field: "password" as const }])(
  "%j hides the preview",
  (scenario) => {
    expect(pressKey(scenario, "a").overlay).toBeUndefined();
  },
);

describe.each(["ios", "android"] as const)("on %s", (host) => {
  test.each(SCREENS)(
    "every popup cell is drawable and selectable at $width × $screenHeight",
    (screen) => {
      for (const heightPct of [75, 140]) {
        const { phone, driver } = startKeyboard({
          host,
          traits: screen,
          settings: { rowMode: 5, heightPct },
        });
        const top = host === "ios" ? 0 : -METRICS.overflowHeight;
        const bounds = {
          x: 0,
          y: top,
          width: screen.width,
          height: phone.drawing.height - top,
        };
        for (const keyId of [..."10eopal.", "🤝"]) {
          if (keyId === "🤝") driver.tapKey("emoji");
          driver.pressKey(keyId);
          phone.advanceTime(400);
          const [, popup, ...cells] = phone.drawing.overlays;
          expect(containsRect(bounds, popup.frame)).toBe(true);
          const selectedIndices = cells.map((cell) => {
            driver.choosePopupCell(cell.labels[0].text);
            return phone.drawing.overlays
              .slice(2)
              .findIndex((box) => box.fill !== null);
          });
          expect(selectedIndices).toEqual([...cells.keys()]);
          driver.cancelPointer();
        }
      }
    },
  );
});

test("a plain keystroke redraws no key", () => {
  const { phone, driver } = startKeyboard();
  const { keysRevision } = phone.drawing;
  driver.typeText("plain text");
  expect(phone.drawing.keysRevision).toBe(keysRevision);
});
