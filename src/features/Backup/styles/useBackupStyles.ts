import { createStyleHook } from "@/common/styles/createStyleHook";
import { MIN_TOUCH_SIZE, MONOSPACE_FONT, SPACING } from "@/common/styles/theme";

export const useBackupStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  titleRow: { alignItems: "center", flexDirection: "row", gap: SPACING },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexBasis: 120, flexGrow: 1 },
  part: {
    alignItems: "center",
    borderTopColor: palette.cardBorder,
    borderTopWidth: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    marginBottom: -8,
    paddingTop: 4,
  },
  partLabel: { flexGrow: 1, fontWeight: "600" },
  field: { backgroundColor: palette.card },
  conflict: {
    borderTopColor: palette.cardBorder,
    borderTopWidth: 1,
    gap: 8,
    paddingTop: SPACING,
  },
  conflictTrigger: { alignSelf: "flex-start" },
  option: {
    backgroundColor: palette.background,
    borderColor: palette.cardBorder,
    borderRadius: 12,
    borderWidth: 2,
    overflow: "hidden",
  },
  selectedOption: { borderColor: palette.primary },
  optionContent: {
    alignItems: "center",
    flexDirection: "row",
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    padding: 8,
  },
  skippedItem: {
    borderTopColor: palette.cardBorder,
    borderTopWidth: 1,
    paddingTop: SPACING,
  },
  macroRow: {
    alignItems: "center",
    borderTopColor: palette.cardBorder,
    borderTopWidth: 1,
    flexDirection: "row",
    gap: SPACING,
    paddingHorizontal: SPACING,
    paddingVertical: 8,
  },
  disabled: { opacity: 0.35 },
  boldText: { fontWeight: "700" },
  trigger: {
    color: palette.primaryText,
    fontFamily: MONOSPACE_FONT,
    fontWeight: "700",
  },
  expansion: { fontFamily: MONOSPACE_FONT },
}));
