import { getBoard } from "../board/board";
import type { Board } from "../board/types";
import type { KeyboardState } from "../state";
import {
  createModifiers,
  isUpperCase,
  type Modifiers,
} from "../touch/modifiers";
import { getTheme } from "./boxes";
import { drawKeys } from "./keys";
import { drawOverlays } from "./overlays";
import type { Drawing, KeyDrawing } from "./types";

const hasSameFaces = (first: Modifiers, second: Modifiers): boolean =>
  first.shift === second.shift &&
  first.ctrl === second.ctrl &&
  first.alt === second.alt &&
  isUpperCase(first) === isUpperCase(second);

/** Describes the keyboard, reusing its keys until the board or a modifier changes. */
export class DrawingCache {
  private board: Board | null = null;
  private modifiers: Modifiers = createModifiers();
  private keys: KeyDrawing[] = [];
  private keysRevision = 0;

  getDrawing(state: KeyboardState): Drawing {
    const board = getBoard(state);
    if (
      board !== this.board ||
      !hasSameFaces(state.modifiers, this.modifiers)
    ) {
      this.board = board;
      this.modifiers = { ...state.modifiers };
      this.keys = drawKeys(state);
      this.keysRevision += 1;
    }
    return {
      height: board.height,
      background: getTheme(state).background,
      panel: state.panel.name,
      shift: state.modifiers.shift,
      keys: this.keys,
      keysRevision: this.keysRevision,
      overlays: drawOverlays(state),
      notice: state.notice,
    };
  }

  /** Releases the cached keys, which may hold clips. */
  clear(): void {
    this.board = null;
    this.keys = [];
  }
}
