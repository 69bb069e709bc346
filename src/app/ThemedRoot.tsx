import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";

import { createPaperTheme } from "@/common/styles/theme";
import { useRecord } from "@/context/RecordsContext";
import { ThemeContext } from "@/context/ThemeContext";
import { PALETTES } from "@/keyboard/config/palette";
import type { Appearance } from "@/schema/drawing";

const styles = StyleSheet.create({ fill: { flex: 1 } });

type ThemedRootProps = {
  systemAppearance: Appearance;
  children: ReactNode;
};

/**
 * Applies the theme and shrinks the app above the system keyboard. The
 * safe-area provider inside PaperProvider shrinks with it, so the bottom inset
 * is 0 while the keyboard is open.
 */
export const ThemedRoot = ({
  systemAppearance,
  children,
}: ThemedRootProps): ReactElement => {
  const { theme } = useRecord("settings").settings;
  const appearance = theme === "auto" ? systemAppearance : theme;
  const backgroundColor = PALETTES[appearance].background;
  const paperTheme = useMemo(() => createPaperTheme(appearance), [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <ThemeContext value={appearance}>
      <StatusBar style={appearance === "dark" ? "light" : "dark"} />
      <GestureHandlerRootView style={[styles.fill, { backgroundColor }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </ThemeContext>
  );
};
