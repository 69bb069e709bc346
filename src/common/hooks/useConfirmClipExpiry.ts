import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { listExpiredClips } from "@/records/clipExpiry";
import { readClipSummaries } from "@/records/clips";
import type { ClipExpiry } from "@/schema/settings";

import { formatCount } from "../format";
import { formatSetting } from "../settingLabels";

type ConfirmClipExpiry = (
  clipExpiry: ClipExpiry,
  onConfirm: () => void,
) => void;

/** Returns a function that asks first if saving `clipExpiry` would remove clips. */
export const useConfirmClipExpiry = (): ConfirmClipExpiry => {
  const { store } = useServices();
  const { showConfirmation, showSaveFailure } = useOverlays();
  return (clipExpiry, onConfirm) => {
    if (clipExpiry === "never") return onConfirm();
    const clips = readClipSummaries(store);
    // Without the list, saving could remove clips with no confirmation.
    if (clips === null) return showSaveFailure("failed");
    const expiredCount = listExpiredClips(clips, clipExpiry, Date.now()).length;
    if (expiredCount === 0) return onConfirm();
    showConfirmation({
      title: `Remove ${formatCount(expiredCount, "clip")} now?`,
      message: `This sets unpinned clips to expire after ${formatSetting("clipExpiry", clipExpiry)}. Removed clips can't be brought back.`,
      confirmLabel: "Remove",
      cancelLabel: "Keep clips",
      onConfirm,
    });
  };
};
