import type { Layout } from "@/schema/settings";

import { COMMON_KEY_IDS } from "./languages/characters";
import { ARRANGEMENT_DEFINITIONS } from "./languages/definitions";
import { DEFAULT_LANGUAGE_ID } from "./parameters/languages";
import { KEYBOARD_RESOURCES } from "./resources";

export interface RemappableKey {
  id: string;
  /** The hold popup's characters. A swipe down types the first. */
  alternates: string[];
}

const REMAPPABLE_KEY_IDS = new Set([
  ...COMMON_KEY_IDS,
  ...Object.values(ARRANGEMENT_DEFINITIONS).flatMap(({ rows }) => [
    ...rows.join(""),
  ]),
]);

/** True if any language, enabled or not, has that key on some layout. */
export const isRemappableKeyId = (keyId: string): boolean =>
  REMAPPABLE_KEY_IDS.has(keyId);

/** Lists the English character keys that `layout` has in either row mode. */
export const listRemappableKeys = (layout: Layout): RemappableKey[] => {
  const language = KEYBOARD_RESOURCES.loadLanguage(DEFAULT_LANGUAGE_ID);
  const letterRows = layout === "coding" ? language.coding : language.prose;
  const panelSlots = KEYBOARD_RESOURCES.loadPanel(
    "letters",
    layout,
  ).rows.flatMap(({ content }) =>
    content.type === "slots" ? content.slots : [],
  );
  const keyIds = [...panelSlots, ...letterRows.rows.flat()].map(
    ({ keyId }) => keyId,
  );
  return Object.entries(language.characters)
    .filter(([id]) => keyIds.includes(id))
    .map(([id, { outputs }]) => ({ id, alternates: outputs.slice(1) }));
};
