import type { EditCommand, KeyEvent } from "./editCommands";
import type { Integer } from "./primitives";
import type { CommentStyle, Layout, Position } from "./settings";

export type Panel =
  | "letters"
  | "symbols"
  | "emoji"
  | "tools"
  | "clips"
  | "numbers"
  | "settings"
  | "languages"
  | "search";

export type ModifierName = "shift" | "ctrl" | "alt";

export type ItemOperation =
  | "typeEmoji"
  | "insertMacro"
  | "pasteClip"
  | "pinClip"
  | "unpinClip"
  | "deleteClip"
  | "selectLanguage"
  | "removeLanguage";

/** `edit` goes to the input target. The others act on the keyboard, at once. */
export type Command =
  | { type: "none" }
  | { type: "edit"; edit: EditCommand }
  | { type: "modifier"; modifier: ModifierName }
  /** Remembers `style`, then toggles the comment. */
  | { type: "commentWithStyle"; style: CommentStyle }
  /** The key's output is the id of a grid's item. */
  | { type: "item"; operation: ItemOperation }
  | { type: "nextLanguage" }
  | { type: "closePanel" }
  | { type: "setPosition"; position: Position }
  /** Returns to the base panel if `panel` is already shown. */
  | { type: "togglePanel"; panel: Panel }
  | { type: "showCategory"; category: Integer }
  | { type: "turnPage"; step: Integer }
  | { type: "setLayout"; layout: Layout }
  | { type: "toggleRows" }
  | { type: "changeHeight"; step: Integer }
  | { type: "toggleRaw" }
  | { type: "nextKeyboard" }
  | { type: "dismiss" };

/** What one gesture on a key does. */
export interface KeyAction {
  command: Command;
  /** Sent instead of `command` in a terminal, and with Ctrl or Alt. */
  keyEvent: KeyEvent | null;
}
