import type {
  Command,
  Condition,
  KeyDefinition,
  KeyVariant,
  KeyStyleName,
  Panel,
  Row,
  Slot,
} from "@/schema/keyboardConfig";

/** The mean glyph width of the system font, as a fraction of its size. */
const GLYPH_WIDTH = 0.68;

export const OUTPUT_VARIANT: KeyVariant = {
  condition: {},
  label: "",
  spokenName: "",
  font: "regular",
  size: 22,
  maxSizePerWidth: 0.8,
  hintIcon: "",
  style: "character",
  isSelected: false,
};

export const createIconVariant = (
  icon: string,
  spokenName: string,
  overrides: Partial<KeyVariant> = {},
): KeyVariant => ({
  ...OUTPUT_VARIANT,
  label: icon,
  spokenName,
  font: "icon",
  size: 21,
  maxSizePerWidth: 0.8,
  style: "function",
  ...overrides,
});

export const createTextVariant = (
  label: string,
  spokenName: string,
  overrides: Partial<KeyVariant> = {},
): KeyVariant => ({
  ...OUTPUT_VARIANT,
  label,
  spokenName,
  font: "medium",
  size: 13,
  maxSizePerWidth: 1 / (GLYPH_WIDTH * label.replace("{status}", "100%").length),
  style: "function",
  ...overrides,
});

/** Returns `variant`, preceded by a highlighted copy for when `condition` holds. */
export const createToggleVariants = (
  variant: KeyVariant,
  condition: Condition,
): KeyVariant[] => [
  { ...variant, condition, style: "solid", isSelected: true },
  variant,
];

export const createKey = (
  id: string,
  command: Command,
  variants: KeyVariant[],
  overrides: Partial<KeyDefinition> = {},
): KeyDefinition => ({
  id,
  command,
  output: "",
  alternates: [],
  behavior: "button",
  swipe: null,
  keyEvent: null,
  restrictions: [],
  isRemappable: false,
  sound: "modifier",
  variants,
  ...overrides,
});

/** Creates a key whose id is the name of its command. */
export const createCommandKey = (
  command: Command,
  icon: string,
  spokenName: string,
  overrides: Partial<KeyDefinition> = {},
): KeyDefinition =>
  createKey(command, command, [createIconVariant(icon, spokenName)], overrides);

/** Creates a key that only a gesture on another key presses. */
export const createSwipeKey = (
  command: Command,
  spokenName: string,
  overrides: Partial<KeyDefinition> = {},
): KeyDefinition => createCommandKey(command, "", spokenName, overrides);

/** `alternates` holds one character per code point. */
export const createCharacterKey = (
  character: string,
  alternates: string,
): KeyDefinition =>
  createKey(character, "type", [OUTPUT_VARIANT], {
    output: character,
    alternates: [...alternates],
    behavior: "character",
    sound: "character",
  });

export const createKeyEvent = (
  key: string,
  modifier?: "ctrl" | "alt",
): KeyDefinition["keyEvent"] => ({
  key,
  ctrl: modifier === "ctrl",
  alt: modifier === "alt",
});

export const restyleKey = (
  key: KeyDefinition,
  style: KeyStyleName,
): KeyDefinition => ({
  ...key,
  variants: key.variants.map((variant) =>
    variant.isSelected ? variant : { ...variant, style },
  ),
});

export const createSlot = (
  key: KeyDefinition | null,
  flex = 1,
  condition: Condition = {},
): Slot => ({ condition, key, width: 0, flex, rowSpan: 1 });

export const createSlots = (
  keys: KeyDefinition[],
  condition: Condition = {},
): Slot[] => keys.map((key) => createSlot(key, 1, condition));

export const ROW_HEIGHTS = { utility: 38, strip: 34, numbers: 42, letters: 50 };

export const createRow = (
  panels: Panel[],
  slots: Slot[],
  overrides: Partial<Row> = {},
): Row => ({
  panels,
  condition: {},
  height: ROW_HEIGHTS.letters,
  flex: 0,
  slots,
  grid: null,
  ...overrides,
});
