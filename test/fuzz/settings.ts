import { LANGUAGE_CATALOG } from "@/keyboard/config/languages/catalog";
import { SYSTEM_LANGUAGE_ALIASES } from "@/keyboard/config/parameters/languages";
import type { SettingDefinition } from "@/schema/settingDefinitions";
import { SETTING_DEFINITIONS } from "@/schema/settings";

import type { Random } from "./random";

/** These have their own case rules, side swipes or text direction. */
const SPECIAL_LANGUAGE_IDS = "en tr el de cs ru ka he ar fa".split(" ");
const UNUSUAL_LANGUAGE_IDS = [
  ..."xx en:qwerty en:missing ru:dvorak en:dvorak:x EN : constructor".split(
    " ",
  ),
  "",
];
const SYSTEM_TAGS = [
  ...Object.keys(SYSTEM_LANGUAGE_ALIASES),
  ..."de-DE tr_TR el ru-RU ar-EG sr-Latn-RS zh-Hans-CN constructor".split(" "),
  "",
];

export const createLanguageId = (random: Random) => {
  if (random.getBoolean(0.1)) return random.pickItem(UNUSUAL_LANGUAGE_IDS);
  if (random.getBoolean()) return random.pickItem(SPECIAL_LANGUAGE_IDS);
  const { arrangements } = random.pickItem(LANGUAGE_CATALOG);
  return random.pickItem(arrangements).languageId;
};

export const createSystemLanguages = (random: Random) =>
  random.createList(3, () => random.pickItem(SYSTEM_TAGS));

/** A few lists have `maxCount` ids, or one more or less. */
const createLanguageIds = (random: Random, maxCount: number) =>
  random.getBoolean(0.05)
    ? LANGUAGE_CATALOG.flatMap(({ arrangements }) => arrangements)
        .map(({ languageId }) => languageId)
        .slice(0, maxCount + random.getInteger(-1, 1))
    : random.createList(4, () => createLanguageId(random));

/** A number may lie between two steps, or up to one step outside its range. */
const createSettingValue = (random: Random, definition: SettingDefinition) => {
  switch (definition.type) {
    case "boolean":
      return random.getBoolean(definition.defaultValue ? 0.75 : 0.25);
    case "range": {
      const { min, max, step, defaultValue } = definition;
      const anyValue = random.getInteger(min - step, max + step);
      return random.pickItem([defaultValue, anyValue, anyValue, min, max]);
    }
    case "choice":
      return random.pickItem([definition.defaultValue, ...definition.values]);
    case "idList":
      return createLanguageIds(random, definition.maxCount);
  }
};

export const createSettingValues = (random: Random) =>
  Object.fromEntries(
    Object.entries(SETTING_DEFINITIONS).map(([name, definition]) => [
      name,
      createSettingValue(random, definition),
    ]),
  );
