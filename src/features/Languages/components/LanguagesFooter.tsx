import type { ReactElement } from "react";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { useEnabledLanguages } from "@/common/hooks/useEnabledLanguages";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useSettings } from "@/common/hooks/useSettings";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { parseLanguageIds } from "@/keyboard/engine/languages/languageIds";

import { useUpdateLanguages } from "../hooks/useUpdateLanguages";
import { restoreLanguageList } from "../services/languageRecords";
import { useLanguagesStyles } from "../styles/useLanguagesStyles";

export const LanguagesFooter = (): ReactElement => {
  const styles = useLanguagesStyles();
  const services = useServices();
  const { offerUndo } = useOverlays();
  const { isSyncBlocked } = useKeyboardStatus();
  const { settings } = useSettings();
  const updateLanguages = useUpdateLanguages();
  const enabledIds = useEnabledLanguages().map(({ id }) => id);
  const followsSystem = parseLanguageIds(settings.languages).length === 0;
  const sentences = [
    followsSystem && "English, then your phone's languages.",
    enabledIds.length > 1
      ? "Swipe down on the spacebar to switch."
      : "Tap + to add another.",
    isSyncBlocked &&
      "To choose them on the keyboard, open Tools, tap the gear, then Languages.",
  ];

  const handleReset = (): void => {
    if (!updateLanguages(() => [])) return;
    offerUndo("Using your phone's languages.", () =>
      restoreLanguageList(services, enabledIds),
    );
  };

  return (
    <>
      <AppText variant="secondary" style={styles.caption}>
        {sentences.filter(Boolean).join("\n")}
      </AppText>
      {!followsSystem && (
        <AppButton
          mode="text"
          label="Use phone's languages"
          onPress={handleReset}
        />
      )}
    </>
  );
};
