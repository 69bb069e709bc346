import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { PALETTES } from "@/keyboard/blueprint/palette";

import { useAppearance, usePageState } from "../phone/phoneState";

/** Flashes whenever a phone would vibrate. */
export const HapticIndicator = (): ReactElement => {
  const hapticCount = usePageState((state) => state.hapticCount);
  const { primaryText } = PALETTES[useAppearance()];
  return (
    <span
      key={hapticCount}
      aria-hidden
      className="haptic-indicator"
      data-count={hapticCount}
      data-testid="haptic-indicator"
    >
      <MaterialCommunityIcons name="vibrate" size={18} color={primaryText} />
    </span>
  );
};
