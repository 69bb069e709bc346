import { createStyleHook } from "@/common/styles/createStyleHook";
import { MONOSPACE_FONT } from "@/common/styles/theme";

const DOT_SIZE = 10;

export const useCalibrationStyles = createStyleHook((palette) => ({
  card: { gap: 8 },
  compactCard: { gap: 6, paddingVertical: 6 },
  header: {
    alignItems: "center",
    columnGap: 8,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  sentence: {
    backgroundColor: palette.card,
    fontFamily: MONOSPACE_FONT,
    fontSize: 18,
    lineHeight: 28,
  },
  rightToLeft: { textAlign: "right", writingDirection: "rtl" },
  typedText: { color: palette.primaryText },
  nextCharacter: { backgroundColor: palette.primary, color: palette.onPrimary },
  progressTrack: {
    backgroundColor: palette.primaryTint,
    borderRadius: 3,
    height: 6,
    overflow: "hidden",
  },
  progressFill: { backgroundColor: palette.primary, flex: 1 },
  message: {
    color: palette.text,
    paddingHorizontal: 8,
    paddingVertical: 4,
    textAlign: "center",
  },
  rejection: { color: palette.warningText },
  resetButton: { marginRight: -8 },
  mapCard: { gap: 6, paddingTop: 2 },
  mapKey: { flex: 1, opacity: 0.55 },
  dot: {
    backgroundColor: palette.primary,
    borderColor: palette.background,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    marginTop: -DOT_SIZE / 2,
    position: "absolute",
    width: DOT_SIZE,
  },
}));
