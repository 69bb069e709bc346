import { createStyleHook } from "@/common/styles/createStyleHook";
import { MIN_TOUCH_SIZE, SPACING } from "@/common/styles/theme";

export const useClipboardStyles = createStyleHook((palette) => ({
  header: { gap: SPACING, marginBottom: SPACING },
  centeredText: { textAlign: "center" },
  summary: {
    alignItems: "center",
    flexDirection: "row",
    gap: 4,
    paddingLeft: 4,
  },
  summaryText: { flex: 1 },
  clip: { gap: 2, marginBottom: SPACING, paddingBottom: 2 },
  pinnedClip: { borderColor: `${palette.primary}88` },
  clipFooter: { alignItems: "center", flexDirection: "row", marginRight: -8 },
  clipTime: { flex: 1, paddingLeft: 2 },
  clipButton: { height: MIN_TOUCH_SIZE, margin: 0, width: MIN_TOUCH_SIZE },
}));
