import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import { SettingSwitch } from "@/common/components/SettingControls";
import { useSettings } from "@/common/hooks/useSettings";
import { useServices } from "@/context/ServicesContext";
import { ignoreClipboardContent } from "@/records/clipboardState";

export const CaptureSwitch = (): ReactElement => {
  const services = useServices();
  const { updateSettings } = useSettings();

  const handleValueChange = async (
    captureClipboard: boolean,
  ): Promise<void> => {
    // Text copied before the user agreed to capture may be a password.
    if (captureClipboard) await ignoreClipboardContent(services);
    updateSettings({ captureClipboard });
  };

  return (
    <Card hasPadding={false}>
      <SettingSwitch
        name="captureClipboard"
        description="Saves your latest copy when the keyboard or this app opens, unless it's marked sensitive."
        onValueChange={handleValueChange}
      />
    </Card>
  );
};
