import { getBoard } from "../board/board";
import type { Board } from "../board/types";
import type { KeyboardState } from "../state";
import { isUpperCase, type Modifiers } from "../touch/modifiers";
import { getTheme } from "./boxes";
import { drawKeys } from "./keys";
import { drawOverlays } from "./overlays";
import type { Drawing, KeyDrawing } from "./types";

/** Modifier states with the same id draw the same keys. */
const getFacesId = (modifiers: Modifiers): string =>
  `${modifiers.shift}:${modifiers.ctrl}:${modifiers.alt}:${isUpperCase(modifiers)}`;

/** Describes the keyboard, reusing its keys until the board or a modifier changes. */
export class DrawingCache {
  private board: Board | null = null;
  private facesId = "";
  private readonly keysByFacesId = new Map<string, KeyDrawing[]>();
  private keys: KeyDrawing[] = [];
  private keysRevision = 0;

  getDrawing(state: KeyboardState): Drawing {
    const board = getBoard(state);
    const facesId = getFacesId(state.modifiers);
    if (board !== this.board || facesId !== this.facesId) {
      if (board !== this.board) this.keysByFacesId.clear();
      this.board = board;
      this.facesId = facesId;
      this.keys = this.keysByFacesId.get(facesId) ?? drawKeys(state);
      this.keysByFacesId.set(facesId, this.keys);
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
    this.keysByFacesId.clear();
  }
}
