import type { ClickSound } from "@/schema/keyboardConfig";

import type { KeyboardState } from "./state";

export const playHaptic = (state: KeyboardState): void => {
  if (
    state.environment.settings.haptics &&
    state.environment.host.hasFullAccess
  ) {
    state.output.effects.push({ type: "haptic" });
  }
};

export const playClick = (state: KeyboardState, sound: ClickSound): void => {
  if (state.environment.settings.sound)
    state.output.effects.push({ type: "click", sound });
};
