import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { PALETTES } from "@/keyboard/config/palette";

import { useAppearance } from "../phone/phoneState";

const TIPS = [
  {
    icon: "arrow-down",
    gesture: "Swipe down",
    result: "for a symbol",
  },
  { icon: "arrow-up", gesture: "Swipe up", result: "for a capital" },
  { icon: "gesture-tap-hold", gesture: "Hold a letter", result: "for accents" },
  {
    icon: "arrow-left-right",
    gesture: "Slide on space",
    result: "to move the cursor",
  },
  {
    icon: "school-outline",
    gesture: "Practice",
    result: "in the app for the rest",
  },
] as const;

export const Introduction = (): ReactElement => {
  const { onPrimaryTint } = PALETTES[useAppearance()];
  return (
    <header className="introduction">
      <h1>
        <img src="/logo.svg" alt="" />
        Precision Keyboard
      </h1>
      <p>Types exactly what you press. No autocorrect, no network.</p>
      <ul>
        {TIPS.map(({ icon, gesture, result }) => (
          <li key={icon}>
            <span className="tip-icon" aria-hidden>
              <MaterialCommunityIcons
                name={icon}
                size={16}
                color={onPrimaryTint}
              />
            </span>
            <span>
              <strong>{gesture}</strong> {result}
            </span>
          </li>
        ))}
      </ul>
    </header>
  );
};
