import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import { SettingPicker } from "@/common/components/SettingControls";
import { useConfirmClipExpiry } from "@/common/hooks/useConfirmClipExpiry";
import { useSettings } from "@/common/hooks/useSettings";
import { LIMITS } from "@/schema/limits";

export const ExpiryPicker = (): ReactElement => {
  const { updateSettings } = useSettings();
  const confirmClipExpiry = useConfirmClipExpiry();
  return (
    <Card>
      <SettingPicker
        name="clipExpiry"
        description={`Only the latest ${LIMITS.clipCount} are kept either way.`}
        onValueChange={(clipExpiry) =>
          confirmClipExpiry(clipExpiry, () => updateSettings({ clipExpiry }))
        }
      />
    </Card>
  );
};
