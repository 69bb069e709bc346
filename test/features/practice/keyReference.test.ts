import { buildKeyReference } from "@/features/Practice/services/keyReference";
import { PANEL_NAMES } from "@/keyboard/config/compilePanel";
import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import { LAYOUTS } from "@/schema/settings";

const ACTION_KEYS = PANEL_NAMES.flatMap((name) =>
  LAYOUTS.flatMap((layout) =>
    Object.entries(KEYBOARD_RESOURCES.loadPanel(name, layout).functionKeys),
  ),
).filter(([, { action }]) => action.command.type !== "none");

const listEntries = (hasTerminals = true) =>
  buildKeyReference(hasTerminals).flatMap(({ entries }) => entries);

test("every key of the config is listed once", () => {
  const expectedIds = [...new Set(ACTION_KEYS.map(([id]) => id))];
  const listedIds = listEntries()
    .map(({ id }) => id)
    .filter((id) => id !== "character" && !id.startsWith("item:"));
  expect(listedIds.sort()).toEqual(expectedIds.sort());
});

test("every swipe of the config is listed under its key", () => {
  const entries = listEntries();
  for (const [keyId, { swipes }] of ACTION_KEYS) {
    const { gestures } = entries.find(({ id }) => id === keyId)!;
    for (const { direction, spokenName } of swipes)
      expect(gestures).toContainEqual({
        gesture: direction,
        result: expect.stringContaining(spokenName),
      });
  }
});

test("no name or label holds a placeholder", () => {
  const texts = listEntries().flatMap(({ name, variant }) => [
    name,
    variant.label,
  ]);
  expect(texts.filter((text) => text === "" || text.includes("{"))).toEqual([]);
});

test.each([
  ["tab", "Main keys"],
  ["undo", "Utility row"],
  ["bold", "Markdown layout"],
  ["left", "Tools"],
  ["ctrl", "Terminals"],
])("%s is under %j", (keyId, expectedTitle) => {
  const section = buildKeyReference(true).find(({ entries }) =>
    entries.some(({ id }) => id === keyId),
  );
  expect(section?.title).toBe(expectedTitle);
});

test("without terminals, their keys and gestures are omitted", () => {
  expect(JSON.stringify(listEntries(false))).not.toMatch(/Ctrl|terminal/);
});
