import type { ModifierName, Panel } from "@/schema/commands";
import type { FieldKind } from "@/schema/events";
import type {
  KeyCharacters,
  KeyDefinition,
  Restriction,
  ReturnAction,
  Row,
  RowContent,
  ShiftState,
  Slot,
} from "@/schema/keyboardConfig";
import type { CommentStyle, Layout, Position } from "@/schema/settings";

// The forms in which panels are written. `compilePanel` turns them into resources.

/** A fact about the keyboard's state that selects rows, slots and variants. */
type Flag =
  | Restriction
  | "raw"
  | "keyEvents"
  | "mergedToolbar"
  | "wideSpacebar"
  | "multilingual"
  | "narrowShift"
  | "previousPage"
  | "nextPage"
  | "macros"
  | "emptyQuery"
  | "selecting"
  | "nextStop"
  | `field:${FieldKind}`
  | `base:${Panel}`
  | `position:${Position}`
  | `comment:${CommentStyle}`
  | `layout:${Layout}`
  | `rows:${number}`
  | `panel:${Panel}`
  | `category:${number}`
  | `globe:${string}`
  | `return:${ReturnAction}`
  | `${ModifierName}:${ShiftState}`;

export type FlagCondition = Partial<Record<Flag, boolean>> &
  Record<string, boolean>;

export type FunctionKey = KeyDefinition & { id: string };

/** Without `characters`, the active language supplies them. */
export interface CharacterKey {
  id: string;
  characters?: KeyCharacters;
}

export type SourceKey = FunctionKey | CharacterKey;

export interface SourceSlot extends Omit<Slot, "keyId"> {
  key: SourceKey | null;
}

export interface SourceRow extends Omit<Row, "content"> {
  content: SourceSlot[] | Exclude<RowContent, { type: "slots" }>;
}
