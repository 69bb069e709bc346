import type { PropsWithChildren, ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/context/ThemeContext";

import { BottomBar } from "../components/BottomBar";

/** Extends a keyboard's background into the bottom and side insets. */
export const KeyboardDock = ({ children }: PropsWithChildren): ReactElement => {
  const palette = usePalette();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <BottomBar
      style={{
        backgroundColor: palette.keyboard,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {children}
    </BottomBar>
  );
};
