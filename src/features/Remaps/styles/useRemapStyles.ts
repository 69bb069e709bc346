import { createStyleHook } from "@/common/styles/createStyleHook";
import { MONOSPACE_FONT, SPACING } from "@/common/styles/theme";
import { METRICS } from "@/keyboard/config/parameters/metrics";

export const useRemapStyles = createStyleHook((palette) => ({
  caption: { paddingHorizontal: 4 },
  key: { flex: 1 },
  fixedKey: { flex: 1, opacity: 0.4 },
  keyHighlight: {
    borderColor: palette.primary,
    borderRadius: METRICS.keyRadius,
    borderWidth: 2,
    flex: 1,
    marginHorizontal: METRICS.keyInsetX - 1,
    marginVertical: METRICS.keyInsetY - 1,
    pointerEvents: "none",
  },
  pressedKey: { backgroundColor: `${palette.primary}55` },
  row: { alignItems: "center", flexDirection: "row", paddingRight: 6 },
  rowButton: { flex: 1 },
  rowContent: {
    alignItems: "center",
    flexDirection: "row",
    gap: 8,
    padding: SPACING,
  },
  rowDetail: { flex: 1, paddingLeft: 4 },
  rowWarning: {
    color: palette.warningText,
    paddingBottom: 10,
    paddingHorizontal: SPACING,
  },
  summary: { alignItems: "center", flexDirection: "row", gap: 16 },
  keyCap: {
    alignItems: "center",
    backgroundColor: palette.key,
    borderColor: palette.primary,
    borderRadius: 10,
    borderWidth: 2,
    justifyContent: "center",
    minHeight: 72,
    minWidth: 60,
    overflow: "hidden",
  },
  keyCapLabel: { fontSize: 32, lineHeight: 44, paddingTop: 8 },
  keyCapHint: {
    color: palette.keyHint,
    position: "absolute",
    right: 5,
    top: 1,
  },
  summaryText: { flex: 1, gap: 2 },
  outputs: { fontFamily: MONOSPACE_FONT },
}));
