import { KEYBOARD_THEMES } from "@/keyboard/config/parameters/themes";

import { startKeyboard } from "./keyboard";

/** WCAG's relative luminance of a #rrggbb colour. */
const getLuminance = (color: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const getContrast = (first: string, second: string) => {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
};

describe.each(Object.entries(KEYBOARD_THEMES))(
  "in the %s theme",
  (_, theme) => {
    test.each(Object.entries({ ...theme.styles, pressed: theme.pressed }))(
      "%s keys have 4.5:1 contrast",
      (_, style) => {
        const background = style.fill ?? theme.background;
        expect(getContrast(style.text, background)).toBeGreaterThanOrEqual(4.5);
        expect(getContrast(style.hint, background)).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);

test.each([
  ["auto", "light", "light"],
  ["auto", "dark", "dark"],
  ["light", "dark", "light"],
  ["dark", "light", "dark"],
] as const)(
  "the %s setting in a %s app draws the %s theme",
  (theme, appearance, expected) => {
    const { phone } = startKeyboard({ settings: { theme } });
    phone.changeHost({ appearance });
    expect(phone.drawing.background).toBe(KEYBOARD_THEMES[expected].background);
  },
);

test("the utility row's keys have no fill", () => {
  expect(startKeyboard().driver.findKey("undo")?.box.fill).toBeNull();
});
