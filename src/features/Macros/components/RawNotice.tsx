import type { ReactElement } from "react";

import { Notice } from "@/common/components/Notice";
import { useSettings } from "@/common/hooks/useSettings";

/** Renders only while the keyboard's Raw setting suspends macros. */
export const RawNotice = (): ReactElement | null => {
  const { settings, updateSettings } = useSettings();
  if (!settings.raw) return null;
  return (
    <Notice
      message="Macros don't expand while Raw mode is on."
      action={{
        label: "Turn off",
        onPress: () => updateSettings({ raw: false }),
      }}
    />
  );
};
