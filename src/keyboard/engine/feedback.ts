import type { ClickSound } from "@/keyboard/blueprint/types";

import type { KeyboardState } from "./state";

export const playHaptic = (state: KeyboardState): void => {
  if (state.records.settings.haptics && state.host.hasFullAccess) {
    state.effects.push({ type: "haptic" });
  }
};

export const playClick = (state: KeyboardState, sound: ClickSound): void => {
  if (state.records.settings.sound)
    state.effects.push({ type: "click", sound });
};
