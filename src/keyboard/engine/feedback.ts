import type { ClickSound } from "@/schema/keyboardConfig";

import type { Environment } from "./environment";
import type { Output } from "./output";

export const playHaptic = (
  { host, settings }: Environment,
  output: Output,
): void => {
  if (settings.haptics && host.hasFullAccess)
    output.effects.push({ type: "haptic" });
};

export const playClick = (
  { settings }: Environment,
  output: Output,
  sound: ClickSound,
): void => {
  if (settings.sound) output.effects.push({ type: "click", sound });
};
