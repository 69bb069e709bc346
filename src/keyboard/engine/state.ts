import type { EmojiCategory, Panel } from "@/keyboard/blueprint/types";
import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

import type { Board, GridItem } from "./board/types";
import {
  createEditMemory,
  type EditAction,
  type EditMemory,
} from "./commands/action";
import type { Effect } from "./effects";
import type { Host } from "./events";
import { UNKNOWN_CONTEXT } from "./field/context";
import type { Field } from "./field/field";
import { createHistory, type History } from "./field/history";
import type { UserRecords } from "./storage/userRecords";
import type { Modifiers } from "./touch/modifiers";
import type { Touch } from "./touch/types";

export interface EngineDependencies {
  /** Use it only through `getSharedStore`, which applies Full Access. */
  sharedStore: SharedStore;
  /** The keyboard's private store. */
  localStore: SharedStore;
  graphemes: Graphemes;
  /** Returns one category, without the emoji that the system cannot draw. */
  loadEmojiCategory: (index: number) => EmojiCategory;
}

export interface PanelState {
  name: Panel;
  /** The emoji category; 0 is Recents. */
  category: number;
  page: number;
  /** Fixed while the category is shown, so items do not move under a finger. */
  items: GridItem[];
}

/** Everything that lives from an `open` event to the next `open` or `close`. */
export interface KeyboardState {
  readonly dependencies: EngineDependencies;
  /** Added to an event's time to get the wall-clock time. */
  readonly epochOffset: number;
  /** The time of the event in progress. */
  time: number;
  /** The effects of the event in progress. */
  effects: Effect[];
  host: Host;
  records: UserRecords;
  panel: PanelState;
  /** The panel that other panels close to: the letters or the number pad. */
  basePanel: Panel;
  /** Null when it must be laid out again; read it through `getBoard`. */
  board: Board | null;
  modifiers: Modifiers;
  /** The newest pointer. A new pointer completes the one before it. */
  touch: Touch | null;
  notice: string | null;
  field: Field;
  history: History;
  memory: EditMemory;
  /** Edits that arrived while a command was suspended. */
  queue: EditAction[];
}

export const getEpochMs = (state: KeyboardState): number =>
  Math.floor(state.epochOffset + state.time);

/** Drops everything that assumes the text and the cursor are unchanged. */
export const resetEditing = (state: KeyboardState): void => {
  state.memory = createEditMemory();
  state.history = createHistory();
  state.field.continuation = null;
};

/** Like `resetEditing`, for when no report describes the new text. */
export const discardContext = (state: KeyboardState): void => {
  resetEditing(state);
  state.field.context = UNKNOWN_CONTEXT;
};
