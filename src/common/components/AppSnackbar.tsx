import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { useGuardedPress } from "@/context/DoubleTapGuard";
import { useOverlays, useOverlayState } from "@/context/OverlayContext";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE } from "../styles/theme";

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

const styles = StyleSheet.create({
  wrapper: { alignSelf: "center", maxWidth: MAX_CONTENT_WIDTH },
  snackbar: { borderRadius: 12 },
  action: { minHeight: MIN_TOUCH_SIZE },
});

/** The app's only snackbar. Show it with `useOverlays().showSnackbar`. */
export const AppSnackbar = (): ReactElement | null => {
  const snackbar = useOverlayState((state) => state.snackbar);
  const isVisible = useOverlayState((state) => state.isSnackbarVisible);
  const offset = useOverlayState((state) => state.snackbarOffset);
  const { hideSnackbar } = useOverlays();
  const handlePress = useGuardedPress(() => snackbar?.action?.onPress());
  useAnnouncement(isVisible ? snackbar?.text : null);
  if (snackbar === null) return null;
  return (
    <Snackbar
      // Remounting restarts the timeout for each message.
      key={snackbar.id}
      visible={isVisible}
      action={{
        label: snackbar.action?.label ?? "Dismiss",
        onPress: handlePress,
        contentStyle: styles.action,
      }}
      duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      style={styles.snackbar}
      wrapperStyle={[styles.wrapper, offset > 0 && { paddingBottom: offset }]}
      onDismiss={() => hideSnackbar(snackbar.id)}
    >
      {snackbar.text}
    </Snackbar>
  );
};
