import type { Command, KeyAction, Panel } from "@/schema/commands";
import type {
  EditCommand,
  KeyEvent,
  TextDirection,
  TextOperation,
  TextUnit,
} from "@/schema/editCommands";
import type {
  KeyDefinition,
  KeySwipe,
  KeyVariant,
} from "@/schema/keyboardConfig";

import type {
  CharacterKey,
  FlagCondition,
  FunctionKey,
  SourceKey,
  SourceRow,
  SourceSlot,
} from "./types";

type VariantOverrides = Partial<KeyVariant & { condition: FlagCondition }>;

export const OUTPUT_VARIANT: KeyVariant = {
  condition: {},
  label: "",
  spokenName: "",
  font: "regular",
  size: 22,
  maxSizePerWidth: 0.8,
  labelFormat: "centered",
  hintIcon: "",
  style: "character",
  isSelected: false,
};

export const createIconVariant = (
  icon: string,
  spokenName: string,
  overrides: VariantOverrides = {},
): KeyVariant => ({
  ...OUTPUT_VARIANT,
  label: icon,
  spokenName,
  font: "icon",
  size: 20,
  style: "function",
  ...overrides,
});

export const createTextVariant = (
  label: string,
  spokenName: string,
  overrides: VariantOverrides = {},
): KeyVariant => ({
  ...OUTPUT_VARIANT,
  label,
  spokenName,
  font: "medium",
  size: 13,
  style: "function",
  ...overrides,
});

/** Returns `variant`, preceded by a highlighted copy for when `condition` holds. */
export const createToggleVariants = (
  variant: KeyVariant,
  condition: FlagCondition,
): KeyVariant[] => [
  { ...variant, condition, style: "solid", isSelected: true },
  variant,
];

export const createKeyEvent = (
  key: string,
  modifier?: "ctrl" | "alt",
): KeyEvent => ({
  key,
  ctrl: modifier === "ctrl",
  alt: modifier === "alt",
});

export const createAction = (command: Command): KeyAction => ({
  command,
  keyEvent: null,
});

export const NO_ACTION = createAction({ type: "none" });

export const createPanelAction = (panel: Panel): KeyAction =>
  createAction({ type: "togglePanel", panel });

export const createEditAction = (
  edit: EditCommand,
  keyEvent: KeyEvent | null = null,
): KeyAction => ({
  command: { type: "edit", edit },
  keyEvent,
});

export const createTextAction = (
  operation: TextOperation,
  unit: TextUnit,
  direction: TextDirection,
  keyEvent: KeyEvent,
): KeyAction =>
  createEditAction({ type: "text", operation, unit, direction }, keyEvent);

export const createDownSwipe = (
  action: KeyAction,
  hintIcon: string,
  spokenName: string,
  condition: FlagCondition = {},
): KeySwipe => ({ condition, direction: "down", action, spokenName, hintIcon });

export const createDefinition = (
  action: KeyAction,
  variants: KeyVariant[],
  overrides: Partial<KeyDefinition> = {},
): KeyDefinition => ({
  action,
  output: "",
  behavior: "button",
  swipes: [],
  menu: [],
  restrictions: [],
  exemption: null,
  sound: "modifier",
  variants,
  ...overrides,
});

export const createKey = (
  id: string,
  action: KeyAction,
  variants: KeyVariant[],
  overrides: Partial<KeyDefinition> = {},
): FunctionKey => ({
  id,
  ...createDefinition(action, variants, overrides),
});

export const createIconKey = (
  id: string,
  action: KeyAction,
  icon: string,
  spokenName: string,
  overrides: Partial<KeyDefinition> = {},
): FunctionKey =>
  createKey(id, action, [createIconVariant(icon, spokenName)], overrides);

/** Creates a key that only shows `label`. */
export const createLabelKey = (
  id: string,
  label: string,
  spokenName = "",
): FunctionKey =>
  createKey(id, NO_ACTION, [
    createTextVariant(label, spokenName, { style: "message" }),
  ]);

/** `groups` lists keys by spaces, each as its character and its alternates. */
export const createSymbolKeys = (groups: string): CharacterKey[] =>
  groups.split(" ").map(([...outputs]) => ({
    id: outputs[0],
    characters: {
      outputs,
      shiftedOutputs: outputs,
      sideOutputs: [],
      shiftedSideOutputs: [],
    },
  }));

/** Returns one key per character of `ids`, whose outputs are the language's. */
export const createLanguageKeys = (ids: string): CharacterKey[] =>
  [...ids].map((id) => ({ id }));

export const createSlot = (
  key: SourceKey | null,
  flex = 1,
  condition: FlagCondition = {},
): SourceSlot => ({ condition, key, width: 0, flex, rowSpan: 1 });

/** `width` is a fraction of the keyboard's width. */
export const createFixedSlot = (
  key: SourceKey | null,
  width: number,
  condition: FlagCondition = {},
): SourceSlot => ({ ...createSlot(key, 0, condition), width });

export const createSlots = (
  keys: SourceKey[],
  condition: FlagCondition = {},
): SourceSlot[] => keys.map((key) => createSlot(key, 1, condition));

export const ROW_HEIGHTS = {
  utility: 38,
  strip: 34,
  numbers: 42,
  results: 46,
  letters: 50,
};

export const createRow = (
  content: SourceRow["content"],
  overrides: Partial<SourceRow & { condition: FlagCondition }> = {},
): SourceRow => ({
  condition: {},
  height: ROW_HEIGHTS.letters,
  flex: 0,
  isScaled: true,
  keyStyle: null,
  isUnderNotice: false,
  content,
  ...overrides,
});

/** Creates a row that shares the height that the other rows leave. */
export const createFlexRow = (
  content: SourceRow["content"],
  condition: FlagCondition = {},
): SourceRow => createRow(content, { condition, height: 0, flex: 1 });
