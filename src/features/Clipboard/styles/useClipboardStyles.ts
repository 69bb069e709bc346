import { createStyleHook } from "@/common/styles/createStyleHook";

export const useClipboardStyles = createStyleHook((palette) => ({
  centeredText: { textAlign: "center" },
  summary: {
    alignItems: "center",
    flexDirection: "row",
    gap: 4,
    marginVertical: -6,
    paddingLeft: 4,
  },
  summaryText: { flex: 1 },
  clip: { gap: 2, paddingBottom: 2 },
  pinnedClip: { borderColor: `${palette.primary}88` },
  clipFooter: { alignItems: "center", flexDirection: "row", marginRight: -8 },
  clipTime: { flex: 1, paddingLeft: 2 },
}));
