import type { Drawing } from "@/schema/drawing";
import type { Host } from "@/schema/events";
import { LAYOUTS } from "@/schema/settings";

import { SCREENS } from "../fuzz/hostActions";
import { startKeyboard } from "./keyboard";
import { containsRect, overlapsRect } from "./rectangles";

const PLATFORMS: Partial<Host>[] = [
  { globe: "none", acceptsKeyEvents: false },
  { globe: "bottomRow", acceptsKeyEvents: false },
  { globe: "none" },
  { globe: "toolsPanel" },
  { globe: "none", fieldKind: "terminal" },
  { globe: "toolsPanel", fieldKind: "terminal" },
];

const SIZES = [
  { heightPct: 75, position: "split" },
  { heightPct: 140, landscapeHeightPct: 140 },
];

interface ComputedLayout {
  name: string;
  host: Host;
  drawing: Drawing;
}

const listPanels = (
  settings: Record<string, unknown>,
  traits: Partial<Host>,
) => {
  const { phone } = startKeyboard({
    settings,
    traits,
    stores: { shared: { "clip:1": { version: 1, text: "a", sequence: 1 } } },
  });
  return [
    "symbols",
    "emoji",
    "search",
    "letters",
    "tools",
    "settings",
    "languages",
    "letters",
    "tools",
    "clips",
    "numbers",
  ].map((panel): ComputedLayout => {
    if (panel === "numbers") phone.changeHost({ fieldKind: "number" });
    else
      phone.sendEvent({
        type: "activateKey",
        keyId: panel,
        actionIndex: null,
      });
    expect(phone.drawing.panel).toBe(panel);
    return {
      name: JSON.stringify({ panel, ...settings, ...traits }),
      host: phone.host,
      drawing: phone.drawing,
    };
  });
};

describe.each(
  LAYOUTS.flatMap((layout) => [5, 6].map((rowMode) => ({ layout, rowMode }))),
)("$layout in $rowMode rows", (settings) => {
  let layouts: ComputedLayout[];
  beforeAll(() => {
    layouts = SCREENS.flatMap((screen) =>
      PLATFORMS.flatMap((platform) =>
        SIZES.flatMap((size) =>
          listPanels({ ...settings, ...size }, { ...screen, ...platform }),
        ),
      ),
    );
  });
  const findFaultyLayout = (isFaulty: (layout: ComputedLayout) => boolean) =>
    layouts.find(isFaulty)?.name;

  test("no two keys overlap", () => {
    const hasOverlap = ({ drawing: { keys } }: ComputedLayout) =>
      keys.some((key, index) =>
        keys
          .slice(0, index)
          .some((other) => overlapsRect(key.cell, other.cell)),
      );
    expect(findFaultyLayout(hasOverlap)).toBeUndefined();
  });

  // A screen reader activates a key by its id. A terminal's two Tabs act alike.
  test("no two keys other than Tab share an id", () => {
    const hasDuplicateId = ({ drawing }: ComputedLayout) => {
      const ids = drawing.keys.map(({ id }) => id).filter((id) => id !== "tab");
      return new Set(ids).size < ids.length;
    };
    expect(findFaultyLayout(hasDuplicateId)).toBeUndefined();
  });

  test("every key lies inside the keyboard", () => {
    const hasOverflow = ({
      host: { width },
      drawing: { keys, height },
    }: ComputedLayout) =>
      keys.some(
        (key) => !containsRect({ x: 0, y: 0, width, height }, key.cell),
      );
    expect(findFaultyLayout(hasOverflow)).toBeUndefined();
  });

  test("every key and gesture has a spoken name", () => {
    const hasBlankName = ({ drawing }: ComputedLayout) =>
      drawing.keys.some((key) =>
        [key.spokenName, ...key.actions].some((name) => name.trim() === ""),
      );
    expect(findFaultyLayout(hasBlankName)).toBeUndefined();
  });

  test("landscape takes at most 60% of the screen", () => {
    const isTooTall = ({ host, drawing }: ComputedLayout) =>
      host.isLandscape && drawing.height > 0.6 * host.screenHeight;
    expect(findFaultyLayout(isTooTall)).toBeUndefined();
  });

  test("portrait takes at most 70% of the screen", () => {
    const isTooTall = ({ host, drawing }: ComputedLayout) =>
      drawing.height > 0.7 * host.screenHeight;
    expect(findFaultyLayout(isTooTall)).toBeUndefined();
  });

  test("Esc, Ctrl and Alt appear only where key events can be sent", () => {
    const hasUnusableKey = ({ host, drawing }: ComputedLayout) =>
      !host.acceptsKeyEvents &&
      drawing.keys.some(({ id }) => ["escape", "ctrl", "alt"].includes(id));
    expect(findFaultyLayout(hasUnusableKey)).toBeUndefined();
  });

  test("every panel has the globe key when iOS asks for one", () => {
    const lacksGlobe = ({ host, drawing }: ComputedLayout) =>
      host.globe === "bottomRow" &&
      !drawing.keys.some(({ id }) => id === "globe");
    expect(findFaultyLayout(lacksGlobe)).toBeUndefined();
  });
});
