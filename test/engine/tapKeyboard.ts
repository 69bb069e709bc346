import { createIsolatedDependencies } from "@/common/keyboard/dependencies";
import type { Environment } from "@/keyboard/engine/environment";
import type { ComputedLayout } from "@/keyboard/engine/layout/types";
import { openKeyboard } from "@/keyboard/engine/lifecycle";
import type { Panel } from "@/schema/commands";
import type { Host } from "@/schema/events";
import { DEFAULT_SETTINGS, type Settings } from "@/schema/settings";
import { HOSTS } from "../replay/hosts";
import { intlGraphemes } from "../standIns/graphemes";

/** What the tap resolver needs. Leaving out the rest of the engine is far cheaper. */
export interface TapKeyboard {
  environment: Environment;
  layout: ComputedLayout;
}

export const createTapKeyboard = (
  settings: Partial<Settings> = {},
  traits: Partial<Host> = {},
  panel: Panel | null = null,
): TapKeyboard => {
  const dependencies = createIsolatedDependencies(intlGraphemes, {
    ...DEFAULT_SETTINGS,
    ...settings,
  });
  const host = { ...HOSTS.exact.traits, ...traits };
  const { environment, panels } = openKeyboard(
    dependencies,
    host,
    0,
    0,
    0,
  ).keyboard;
  if (panel !== null) panels.togglePanel(panel);
  return { environment, layout: panels.getLayout() };
};
