import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import { SettingPicker } from "@/common/components/SettingControls";
import { formatCount } from "@/common/format";
import { useSettings } from "@/common/hooks/useSettings";
import { formatSetting } from "@/common/settingLabels";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { listExpiredClips } from "@/records/clipExpiry";
import { readClipSummaries } from "@/records/clips";
import { LIMITS } from "@/schema/limits";
import type { ClipExpiry } from "@/schema/settings";

export const ExpiryPicker = (): ReactElement => {
  const { store } = useServices();
  const { updateSettings } = useSettings();
  const { showConfirmation, showSaveFailure } = useOverlays();

  const handleValueChange = (clipExpiry: ClipExpiry): void => {
    const saveExpiry = (): void => void updateSettings({ clipExpiry });
    if (clipExpiry === "never") return saveExpiry();
    const clips = readClipSummaries(store);
    // Without the list, saving could remove clips with no confirmation.
    if (clips === null) return showSaveFailure("failed");
    const expiredCount = listExpiredClips(clips, clipExpiry, Date.now()).length;
    if (expiredCount === 0) return saveExpiry();
    showConfirmation({
      title: `Remove ${formatCount(expiredCount, "clip")} now?`,
      message: `Unpinned clips older than ${formatSetting("clipExpiry", clipExpiry)} are removed, now and from here on. It can't be undone.`,
      confirmLabel: "Remove",
      onConfirm: saveExpiry,
    });
  };

  return (
    <Card>
      <SettingPicker
        name="clipExpiry"
        description={`Only the latest ${LIMITS.clipCount} are kept either way.`}
        onValueChange={handleValueChange}
      />
    </Card>
  );
};
