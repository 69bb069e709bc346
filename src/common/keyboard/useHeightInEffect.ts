import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import {
  getLayoutFlags,
  matchesCondition,
} from "@/keyboard/engine/layout/flags";
import { computeSizing } from "@/keyboard/engine/layout/sizing";
import { useRecord } from "@/context/RecordsContext";
import type { Host } from "@/schema/events";

/** The height percentage in `host`: below the setting if the screen limits it. */
export const useHeightInEffect = (host: Host): number => {
  const { settings } = useRecord("settings");
  const flags = getLayoutFlags({ host, settings }, []);
  const baseHeight = KEYBOARD_RESOURCES.loadPanel("letters", settings.layout)
    .rows.filter(({ condition }) => matchesCondition(flags, condition))
    .reduce((sum, { height }) => sum + height, 0);
  return computeSizing(host, settings, baseHeight).heightPct;
};
