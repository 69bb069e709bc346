import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { useServiceValue } from "@/common/hooks/useServiceValue";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { copyText } from "@/records/clipboardState";

import { prepareExport } from "../services/prepareExport";
import { useBackupStyles } from "../styles/useBackupStyles";
import { CardTitle } from "./CardTitle";

export const ExportCard = memo(function ExportCard(): ReactElement {
  const styles = useBackupStyles();
  const services = useServices();
  const { showSnackbar } = useOverlays();
  const [{ parts, description, warning }, reloadExport] =
    useServiceValue(prepareExport);

  const handleShare = (text: string): Promise<void> =>
    services.shareSheet
      .shareText(text)
      .catch(() => showSnackbar("Couldn't share. Try again, or use Copy."));

  const handleCopy = async (text: string, name: string): Promise<void> => {
    const isCopied = await copyText(services, text);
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
              ? { label: "Try again", onPress: reloadExport }
              : undefined
          }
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
          {parts.map((text, index) => (
            <View key={index} style={styles.part}>
              <AppText style={styles.partLabel}>
                Part {index + 1} of {parts.length}
              </AppText>
              <AppButton
                mode="text"
                label="Share"
                accessibilityLabel={`Share part ${index + 1}`}
                onPress={() => handleShare(text)}
              />
              <AppButton
                mode="text"
                label="Copy"
                accessibilityLabel={`Copy part ${index + 1}`}
                onPress={() => handleCopy(text, `Part ${index + 1}`)}
              />
            </View>
          ))}
        </>
      )}
    </Card>
  );
});
