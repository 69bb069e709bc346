import { OUTPUT_VARIANT } from "@/keyboard/config/builders";
import { PANEL_NAMES } from "@/keyboard/config/compilePanel";
import { DEFAULT_LANGUAGE_ID } from "@/keyboard/config/parameters/languages";
import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import type {
  Condition,
  KeyDefinition,
  KeySwipe,
  KeyVariant,
  PanelConfig,
  Row,
} from "@/schema/keyboardConfig";
import { type Layout, LAYOUTS } from "@/schema/settings";

import {
  BEHAVIOR_GESTURES,
  EXTRA_GESTURES,
  type GestureEntry,
  ITEM_VARIANTS,
  SECTION_TITLES,
  SWIPE_CONDITION_TEXTS,
  VARIANT_OVERRIDES,
} from "./referenceTexts";

export interface KeyEntry {
  id: string;
  name: string;
  variant: KeyVariant;
  gestures: GestureEntry[];
}

interface ReferenceSection {
  title: string;
  entries: KeyEntry[];
}

/** One slot of the config that holds a key. */
interface KeyOccurrence {
  id: string;
  definition: KeyDefinition;
  sectionTitle: string;
}

const needsKeyEvents = (condition: Condition): boolean =>
  condition.terminal === true || condition.keyEvents === true;

const getSectionTitle = (
  panel: PanelConfig,
  layout: Layout,
  row: Row,
  condition: Condition,
): string => {
  if (needsKeyEvents({ ...row.condition, ...condition }))
    return SECTION_TITLES.terminal;
  if (panel.name !== "letters") return SECTION_TITLES[panel.name];
  if (layout === "markdown") return SECTION_TITLES.markdown;
  return row.keyStyle === "flat"
    ? SECTION_TITLES.utility
    : SECTION_TITLES.letters;
};

const listFunctionKeys = (
  panel: PanelConfig,
  layout: Layout,
): KeyOccurrence[] => {
  const letterRows =
    KEYBOARD_RESOURCES.loadLanguage(DEFAULT_LANGUAGE_ID).prose.rows;
  return panel.rows.flatMap((row) => {
    const { content } = row;
    if (content.type === "grid") return [];
    const slots =
      content.type === "slots" ? content.slots : letterRows[content.index];
    return slots.flatMap(({ keyId, condition }) =>
      keyId !== null && Object.hasOwn(panel.functionKeys, keyId)
        ? {
            id: keyId,
            definition: panel.functionKeys[keyId],
            sectionTitle: getSectionTitle(panel, layout, row, condition),
          }
        : [],
    );
  });
};

const listItemKeys = ({ name, grid }: PanelConfig): KeyOccurrence[] =>
  (grid?.itemKeys ?? [])
    .filter(({ kind }) => ITEM_VARIANTS[kind] !== null)
    .map(({ kind, definition }) => ({
      id: `item:${kind}`,
      definition: {
        ...definition,
        variants: [{ ...definition.variants[0], ...ITEM_VARIANTS[kind] }],
      },
      sectionTitle: SECTION_TITLES[name],
    }));

const listKeyOccurrences = (): KeyOccurrence[] => {
  const { characterKey } = KEYBOARD_RESOURCES.loadPanel("letters", "standard");
  const variants = [
    { ...OUTPUT_VARIANT, label: "a", spokenName: "A letter or digit" },
  ];
  const panelKeys = PANEL_NAMES.flatMap((name) =>
    LAYOUTS.flatMap((layout) => {
      const panel = KEYBOARD_RESOURCES.loadPanel(name, layout);
      return [...listItemKeys(panel), ...listFunctionKeys(panel, layout)];
    }),
  );
  return [
    {
      id: "character",
      definition: { ...characterKey, variants },
      sectionTitle: SECTION_TITLES.letters,
    },
    ...panelKeys.filter(
      ({ definition }) => definition.action.command.type !== "none",
    ),
  ];
};

const describeSwipe = ({
  direction,
  spokenName,
  condition,
}: KeySwipe): GestureEntry => {
  const suffixes = Object.entries(SWIPE_CONDITION_TEXTS)
    .filter(([flag]) => condition[flag])
    .map(([, text]) => text);
  return { gesture: direction, result: spokenName + suffixes.join("") };
};

const createKeyEntry = (
  { id, definition }: KeyOccurrence,
  hasTerminals: boolean,
): KeyEntry => {
  const { variants, swipes, menu, behavior } = definition;
  const defaultVariant =
    variants.find(({ condition }) => Object.keys(condition).length === 0) ??
    variants[0];
  const variant = { ...defaultVariant, ...VARIANT_OVERRIDES[id] };
  const gestures = swipes
    .filter(({ condition }) => hasTerminals || !needsKeyEvents(condition))
    .map(describeSwipe);
  if (menu.length > 0)
    gestures.push({
      gesture: "hold",
      result: menu.map(({ label }) => label).join(", "),
    });
  gestures.push(...BEHAVIOR_GESTURES[behavior], ...(EXTRA_GESTURES[id] ?? []));
  return { id, name: variant.spokenName || variant.label, variant, gestures };
};

/** Lists every key of the keyboard's config, in the first section that has it. */
export const buildKeyReference = (
  hasTerminals: boolean,
): ReferenceSection[] => {
  const occurrences = listKeyOccurrences();
  const listedIds = new Set<string>();
  const sections: ReferenceSection[] = [];
  for (const title of Object.values(SECTION_TITLES)) {
    if (title === SECTION_TITLES.terminal && !hasTerminals) continue;
    const entries: KeyEntry[] = [];
    for (const occurrence of occurrences) {
      if (occurrence.sectionTitle !== title || listedIds.has(occurrence.id))
        continue;
      listedIds.add(occurrence.id);
      entries.push(createKeyEntry(occurrence, hasTerminals));
    }
    if (entries.length > 0) sections.push({ title, entries });
  }
  return sections;
};
