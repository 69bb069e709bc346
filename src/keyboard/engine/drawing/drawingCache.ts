import { KEYBOARD_THEMES } from "@/keyboard/config/parameters/themes";
import type { Drawing, KeyDrawing } from "@/schema/drawing";

import type { Keyboard } from "../keyboard";
import { MODIFIER_NAMES, type Modifiers } from "../modifiers";
import type { Touch } from "../touch/types";
import { drawKeys } from "./keys";
import { drawOverlays } from "./overlays";
import { getStatus } from "./status";
import type { DrawingContext } from "./types";

interface CacheEntry {
  context: DrawingContext;
  keys: KeyDrawing[];
}

/** Modifier states with the same id draw the same keys. */
const getModifiersId = (modifiers: Modifiers): string =>
  `${modifiers.getState("shift")}:${modifiers.getState("ctrl")}:${modifiers.getState("alt")}:${modifiers.isActive("shift")}`;

const createEntry = ({
  environment,
  modifiers,
  panels,
}: Keyboard): CacheEntry => {
  const { host, settings } = environment;
  const layout = panels.getLayout();
  const flags = new Set(layout.flags);
  for (const name of MODIFIER_NAMES)
    flags.add(`${name}:${modifiers.getState(name)}`);
  const theme =
    KEYBOARD_THEMES[
      settings.theme === "auto" ? host.appearance : settings.theme
    ];
  const context = { environment, layout, modifiers, theme, flags };
  return { context, keys: drawKeys(context) };
};

/** Describes the keyboard, reusing its keys until the layout or a modifier changes. */
export class DrawingCache {
  /** By modifiers id, all for the same layout. */
  private readonly entries = new Map<string, CacheEntry>();
  private currentEntry: CacheEntry | null = null;
  private keysRevision = 0;

  getDrawing(keyboard: Keyboard, touch: Touch | null): Drawing {
    const { environment, modifiers, output, panels } = keyboard;
    if (panels.getLayout() !== this.currentEntry?.context.layout)
      this.entries.clear();
    const modifiersId = getModifiersId(modifiers);
    const entry = this.entries.get(modifiersId) ?? createEntry(keyboard);
    if (entry !== this.currentEntry) {
      this.entries.set(modifiersId, entry);
      this.currentEntry = entry;
      this.keysRevision += 1;
    }
    const status = getStatus(keyboard, touch);
    return {
      height: entry.context.layout.height,
      background: entry.context.theme.background,
      panel: panels.getConfig().name,
      shift: modifiers.getState("shift"),
      keys: entry.keys,
      keysRevision: this.keysRevision,
      overlays: drawOverlays(entry.context, touch, output.notice ?? status),
      notice: output.notice,
      status,
      languageTag: environment.language.tag,
    };
  }

  /** Releases the cached keys, which may hold clips. */
  clear(): void {
    this.entries.clear();
    this.currentEntry = null;
  }
}
