import { createStyleHook } from "@/common/styles/createStyleHook";
import { SPACING } from "@/common/styles/theme";

export const useHomeStyles = createStyleHook((palette) => ({
  overview: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    justifyContent: "space-around",
  },
  // The label is read first and drawn below its value.
  overviewItem: { alignItems: "center", flexDirection: "column-reverse" },
  activeValue: { color: palette.primaryText },
  inactiveValue: { color: palette.secondaryText },
  overviewCaption: { textAlign: "center", width: "100%" },
  offerHeader: { alignItems: "center", flexDirection: "row", gap: SPACING },
  offerText: { flex: 1, gap: 1 },
  offerActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    justifyContent: "flex-end",
  },
}));
