import { parseSettings, parseSettingValue } from "@/records/settings";
import { defineIdList } from "@/schema/settingDefinitions";
import { DEFAULT_SETTINGS, SETTING_DEFINITIONS } from "@/schema/settings";

test.each(Object.entries(SETTING_DEFINITIONS))(
  "the default of %s is a valid value",
  (_name, definition) => {
    const { defaultValue } = definition;
    expect(parseSettingValue(definition, defaultValue)).toEqual(defaultValue);
  },
);

test("ill-typed fields take their values from the base", () => {
  const base = { ...DEFAULT_SETTINGS, heightPct: 120, sound: true };
  const fields = { heightPct: "80", sound: 0, theme: "sepia" };
  expect(parseSettings(fields, base)).toEqual(base);
});

test.each([
  [10, 75],
  [102.5, 103],
  [1e30, 140],
])("the height %p becomes %i", (heightPct, expected) => {
  expect(parseSettings({ heightPct }).heightPct).toBe(expected);
});

test.each([
  [
    ["de", 7, "", "de", "en"],
    ["de", "en"],
  ],
  [
    ["de", "en", "fr"],
    ["de", "en"],
  ],
  ["de", null],
])("the id list %j becomes %j", (value, expected) => {
  const definition = defineIdList({ maxCount: 2 }, []);
  expect(parseSettingValue(definition, value)).toEqual(expected);
});
