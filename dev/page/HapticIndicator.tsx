import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement, useEffect, useState } from "react";

import { PALETTES } from "@/keyboard/config/palette";

import { useAppearance, usePageState } from "../phone/phoneState";

const VISIBLE_DURATION_MS = 300;

const MemoizedIcon = memo(MaterialCommunityIcons);

/**
 * Appears whenever a phone would vibrate. It is not animated, because the
 * frames of an animation delay the touch's release.
 */
export const HapticIndicator = (): ReactElement => {
  const hapticCount = usePageState((state) => state.hapticCount);
  const { primaryText } = PALETTES[useAppearance()];
  const [expiredCount, setExpiredCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredCount(hapticCount),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hapticCount]);
  return (
    <span
      aria-hidden
      className="haptic-indicator"
      data-count={hapticCount}
      data-testid="haptic-indicator"
      style={{ opacity: hapticCount > expiredCount ? 1 : 0 }}
    >
      <MemoizedIcon name="vibrate" size={18} color={primaryText} />
    </span>
  );
};
