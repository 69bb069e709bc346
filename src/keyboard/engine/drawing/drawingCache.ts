import { getLayout } from "../layout/layout";
import type { ComputedLayout } from "../layout/types";
import type { KeyboardState } from "../state";
import { isUpperCase, type Modifiers } from "../touch/modifiers";
import { getTheme } from "./boxes";
import { drawKeys } from "./keys";
import { drawOverlays } from "./overlays";
import type { Drawing, KeyDrawing } from "@/schema/drawing";

/** Modifier states with the same id draw the same keys. */
const getVariantsId = (modifiers: Modifiers): string =>
  `${modifiers.shift}:${modifiers.ctrl}:${modifiers.alt}:${isUpperCase(modifiers)}`;

/** Describes the keyboard, reusing its keys until the layout or a modifier changes. */
export class DrawingCache {
  private layout: ComputedLayout | null = null;
  private variantsId = "";
  private readonly keysByVariantsId = new Map<string, KeyDrawing[]>();
  private keys: KeyDrawing[] = [];
  private keysRevision = 0;

  getDrawing(state: KeyboardState): Drawing {
    const layout = getLayout(state);
    const variantsId = getVariantsId(state.modifiers);
    if (layout !== this.layout || variantsId !== this.variantsId) {
      if (layout !== this.layout) this.keysByVariantsId.clear();
      this.layout = layout;
      this.variantsId = variantsId;
      this.keys = this.keysByVariantsId.get(variantsId) ?? drawKeys(state);
      this.keysByVariantsId.set(variantsId, this.keys);
      this.keysRevision += 1;
    }
    return {
      height: layout.height,
      background: getTheme(state).background,
      panel: state.panel.name,
      shift: state.modifiers.shift,
      keys: this.keys,
      keysRevision: this.keysRevision,
      overlays: drawOverlays(state),
      notice: state.output.notice,
    };
  }

  /** Releases the cached keys, which may hold clips. */
  clear(): void {
    this.layout = null;
    this.keys = [];
    this.keysByVariantsId.clear();
  }
}
