import { createStyleHook } from "@/common/styles/createStyleHook";
import { MIN_TOUCH_SIZE, MONOSPACE_FONT, SPACING } from "@/common/styles/theme";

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
  footer: { gap: SPACING },
  importButton: { alignSelf: "center" },
  rowError: { width: "100%" },
  // The chips scroll through the screen's padding, which shows that there are more.
  chipBar: { marginHorizontal: -SPACING, marginTop: 6 },
  chips: { gap: 6, paddingHorizontal: SPACING },
  chip: {
    backgroundColor: palette.card,
    borderColor: palette.cardBorder,
    borderRadius: 12,
    borderWidth: 1,
  },
  chipContent: {
    alignItems: "center",
    flexDirection: "row",
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
  },
  optionWarning: { paddingHorizontal: SPACING },
  markup: { color: palette.primaryText, fontFamily: MONOSPACE_FONT },
  cursor: {
    backgroundColor: palette.primaryTint,
    color: palette.onPrimaryTint,
    fontWeight: "700",
  },
}));
