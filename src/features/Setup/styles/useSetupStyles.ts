import { createStyleHook } from "@/common/styles/createStyleHook";
import { SPACING } from "@/common/styles/theme";

const BADGE_SIZE = 32;

export const useSetupStyles = createStyleHook((palette) => ({
  introduction: { alignItems: "center", gap: 2, paddingBottom: 8 },
  centeredText: { textAlign: "center" },
  step: { flexDirection: "row", gap: SPACING, padding: SPACING },
  badge: {
    alignItems: "center",
    backgroundColor: palette.primary,
    borderRadius: BADGE_SIZE / 2,
    height: BADGE_SIZE,
    justifyContent: "center",
    width: BADGE_SIZE,
  },
  badgeText: { color: palette.onPrimary },
  stepText: { flex: 1, gap: 2 },
  stepFooter: { borderTopColor: palette.cardBorder, borderTopWidth: 1 },
  status: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING,
    paddingHorizontal: SPACING,
    paddingVertical: 10,
  },
  statusIcon: { alignItems: "center", width: BADGE_SIZE },
  positiveStatus: { color: palette.successText },
}));
