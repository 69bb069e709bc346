import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { usePalette } from "@/context/ThemeContext";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type AppIconProps = {
  name: IconName;
  size?: number;
  /** Defaults to the primary colour. */
  color?: string;
};

/** A decorative icon, hidden from screen readers. */
export const AppIcon = ({
  name,
  size = 24,
  color,
}: AppIconProps): ReactElement => {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.primary}
    />
  );
};
