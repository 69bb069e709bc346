import { createStyleHook } from "@/common/styles/createStyleHook";
import { SPACING } from "@/common/styles/theme";

export const useLanguagesStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  selectedCard: { borderColor: palette.primary },
  cardHeader: { alignItems: "center", flexDirection: "row" },
  row: {
    alignItems: "center",
    flexDirection: "row",
    paddingHorizontal: SPACING,
    paddingVertical: 8,
  },
  // A right-to-left name stays above its English one.
  nativeName: { textAlign: "left" },
  arrangements: { padding: SPACING, paddingTop: 0 },
  caption: { paddingHorizontal: SPACING, textAlign: "center" },
}));
