import { createStyleHook } from "@/common/styles/createStyleHook";
import { SPACING } from "@/common/styles/theme";

export const useMacrosStyles = createStyleHook((palette) => ({
  count: { textAlign: "center" },
  row: { flexDirection: "row" },
  rowButton: { flex: 1 },
  rowContent: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    padding: SPACING,
  },
  trigger: { flexShrink: 1 },
  // The trigger is always shown whole. With less room, this moves below it.
  expansion: { flexBasis: 100, flexGrow: 1 },
  switchTarget: { justifyContent: "center", paddingHorizontal: SPACING },
  switchIndicator: { pointerEvents: "none" },
  addButton: { marginHorizontal: 8 },
  previewHeader: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginVertical: -8,
  },
  cursor: {
    backgroundColor: palette.primaryTint,
    color: palette.onPrimaryTint,
    fontWeight: "700",
  },
}));
