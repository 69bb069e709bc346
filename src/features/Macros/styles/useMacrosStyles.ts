import { createStyleHook } from "@/common/styles/createStyleHook";
import {
  MAX_CONTENT_WIDTH,
  MONOSPACE_FONT,
  SPACING,
} from "@/common/styles/theme";

export const useMacrosStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  // FlatList does not account for a gap, so rows use margins.
  list: { gap: 0 },
  header: { gap: SPACING },
  count: { textAlign: "center" },
  row: { flexDirection: "row", marginBottom: SPACING },
  rowContent: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: 8,
    paddingLeft: SPACING,
  },
  trigger: { maxWidth: "60%" },
  switchTarget: { justifyContent: "center", paddingHorizontal: SPACING },
  switchIndicator: { pointerEvents: "none" },
  addButtonArea: {
    alignItems: "flex-end",
    alignSelf: "center",
    maxWidth: MAX_CONTENT_WIDTH,
    padding: 20,
    pointerEvents: "box-none",
    position: "absolute",
    width: "100%",
  },
  previewHeader: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginVertical: -8,
  },
  previewBox: {
    backgroundColor: palette.background,
    borderColor: palette.cardBorder,
    borderRadius: 8,
    borderWidth: 1,
    padding: 10,
  },
  previewText: { fontFamily: MONOSPACE_FONT },
  cursor: {
    backgroundColor: palette.primaryTint,
    color: palette.onPrimaryTint,
    fontWeight: "700",
  },
}));
