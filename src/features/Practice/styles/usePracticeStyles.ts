import { createStyleHook } from "@/common/styles/createStyleHook";
import { MONOSPACE_FONT, SPACING } from "@/common/styles/theme";
import { METRICS } from "@/keyboard/config/parameters/metrics";

const BADGE_SIZE = 44;
const LARGE_BADGE_SIZE = 72;
/** At a font scale of 1. */
export const MIN_TILE_WIDTH = 160;

export const usePracticeStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  row: { alignItems: "center", flexDirection: "row", gap: SPACING },
  headerButton: { marginHorizontal: 8 },
  progress: { flexDirection: "row", gap: 4 },
  segment: {
    backgroundColor: palette.functionKey,
    borderRadius: 3,
    flex: 1,
    height: 6,
  },
  completedSegment: { backgroundColor: palette.success },
  currentSegment: { backgroundColor: palette.primary },
  badge: {
    alignItems: "center",
    backgroundColor: palette.primaryTint,
    borderRadius: BADGE_SIZE / 2,
    height: BADGE_SIZE,
    justifyContent: "center",
    width: BADGE_SIZE,
  },
  largeBadge: {
    borderRadius: LARGE_BADGE_SIZE / 2,
    height: LARGE_BADGE_SIZE,
    width: LARGE_BADGE_SIZE,
  },
  largeCard: {
    alignItems: "center",
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 24,
  },
  largeHeading: {
    fontSize: 20,
    lineHeight: 26,
    marginBottom: 4,
    textAlign: "center",
  },
  centeredText: { textAlign: "center" },
  completedBadge: { backgroundColor: `${palette.success}33` },
  highlight: {
    borderColor: palette.primary,
    borderRadius: METRICS.keyRadius,
    borderWidth: METRICS.borderWidth,
    boxShadow: `0 0 0 3px ${palette.primary}55`,
    pointerEvents: "none",
  },
  entry: { flexDirection: "row", gap: SPACING },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING },
  tile: { flexBasis: "45%", flexGrow: 1 },
  keyName: { fontWeight: "600" },
  gestureName: { color: palette.primaryText, fontWeight: "600" },
  keyCap: {
    alignItems: "center",
    borderColor: palette.cardBorder,
    borderRadius: METRICS.keyRadius,
    borderWidth: 1,
    height: 36,
    justifyContent: "center",
    minWidth: 44,
    paddingHorizontal: 4,
  },
  keyLabel: { fontWeight: "500" },
  monospace: { fontFamily: MONOSPACE_FONT },
}));
