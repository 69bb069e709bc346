import { memo, type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useOverlays } from "@/context/OverlayContext";
import { useRecord, useReloadRecords } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { copyText } from "@/records/clipboardState";

import { type ExportPart, formatPart } from "../services/formatBackup";
import { prepareExport } from "../services/prepareExport";
import { createStoredBackup } from "../services/storedBackup";
import { useBackupStyles } from "../styles/useBackupStyles";
import { CardTitle } from "./CardTitle";

export const ExportCard = memo(function ExportCard(): ReactElement {
  const styles = useBackupStyles();
  const services = useServices();
  const { showSnackbar } = useOverlays();
  const { isSyncBlocked } = useKeyboardStatus();
  const reloadRecords = useReloadRecords();
  const settings = useRecord("settings");
  const macros = useRecord("macros");
  const remaps = useRecord("remaps");
  const calibration = useRecord("calibration");
  const { parts, description, warning } = useMemo(
    () =>
      prepareExport(
        createStoredBackup({ settings, macros, remaps, calibration }),
      ),
    [settings, macros, remaps, calibration],
  );

  const handleShare = (part: ExportPart): Promise<void> =>
    services.shareSheet
      .shareText(formatPart(part))
      .catch(() => showSnackbar("Couldn't share. Try again, or use Copy."));

  const handleCopy = async (part: ExportPart, name: string): Promise<void> => {
    const isCopied = await copyText(services, formatPart(part));
    showSnackbar(
      isCopied ? `${name} copied.` : "Couldn't copy. Try again, or use Share.",
    );
  };

  return (
    <Card>
      <CardTitle
        icon="tray-arrow-up"
        title="Export"
        description={description}
      />
      {warning !== null && (
        <Notice
          message={warning}
          action={
            parts.length === 0
              ? { label: "Try again", onPress: reloadRecords }
              : undefined
          }
        />
      )}
      {isSyncBlocked && (
        <Notice
          message="Without Full Access, the app can't see settings changed on the keyboard itself, so a backup leaves them out."
          action={{
            label: "Settings",
            onPress: () => services.keyboardSystem.openSettings(),
          }}
        />
      )}
      {parts.length === 1 && (
        <View style={styles.buttons}>
          <AppButton
            icon="share-variant"
            label="Share"
            style={styles.button}
            onPress={() => handleShare(parts[0])}
          />
          <AppButton
            mode="outlined"
            icon="content-copy"
            label="Copy"
            style={styles.button}
            onPress={() => handleCopy(parts[0], "Backup")}
          />
        </View>
      )}
      {parts.length > 1 && (
        <>
          <AppText>
            This is too much text to send at once, so it comes in {parts.length}{" "}
            parts. Keep them all: each imports on its own.
          </AppText>
          {parts.map((part, index) => (
            <View key={index} style={styles.part}>
              <AppText style={styles.partLabel}>
                Part {index + 1} of {parts.length}
              </AppText>
              <AppButton
                mode="text"
                label="Share"
                accessibilityLabel={`Share part ${index + 1}`}
                onPress={() => handleShare(part)}
              />
              <AppButton
                mode="text"
                label="Copy"
                accessibilityLabel={`Copy part ${index + 1}`}
                onPress={() => handleCopy(part, `Part ${index + 1}`)}
              />
            </View>
          ))}
        </>
      )}
    </Card>
  );
});
