import { createStyleHook } from "@/common/styles/createStyleHook";
import { MAX_CONTENT_WIDTH, SPACING } from "@/common/styles/theme";

export const useMacrosStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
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
  cursor: {
    backgroundColor: palette.primaryTint,
    color: palette.onPrimaryTint,
    fontWeight: "700",
  },
}));
