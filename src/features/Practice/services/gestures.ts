import type { IconName } from "@/common/components/AppIcon";
import type { SwipeDirection } from "@/schema/keyboardConfig";

export type Gesture = "tap" | "hold" | "slide" | SwipeDirection;

export const GESTURE_LABELS: Record<Gesture, { name: string; icon: IconName }> =
  {
    tap: { name: "Tap", icon: "gesture-tap" },
    hold: { name: "Hold", icon: "gesture-tap-hold" },
    slide: { name: "Slide", icon: "gesture-swipe-horizontal" },
    up: { name: "Swipe up", icon: "gesture-swipe-up" },
    down: { name: "Swipe down", icon: "gesture-swipe-down" },
    left: { name: "Swipe left", icon: "gesture-swipe-left" },
    right: { name: "Swipe right", icon: "gesture-swipe-right" },
  };
