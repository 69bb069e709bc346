import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { Card } from "@/common/components/Card";
import { TextField } from "@/common/components/TextField";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { truncateText } from "@/records/textPreview";

import { type BackupImport, MAX_INPUT_UNITS } from "../hooks/useBackupImport";
import { useBackupStyles } from "../styles/useBackupStyles";
import { CardTitle } from "./CardTitle";

/** A text field lays out its whole value, which stalls on a large backup. */
const MAX_EDITABLE_UNITS = 5_000;

type ImportCardProps = { backupImport: BackupImport };

export const ImportCard = ({ backupImport }: ImportCardProps): ReactElement => {
  const styles = useBackupStyles();
  const { hasFullAccess } = useKeyboardStatus();
  const { text, error, changeText, pasteText, openPreview } = backupImport;
  const isTruncated = text.length > MAX_EDITABLE_UNITS;
  return (
    <Card>
      <CardTitle
        icon="tray-arrow-down"
        title="Import"
        description="Paste a backup. You see what would change before anything is saved."
      />
      <TextField
        multiline
        label="Backup text"
        value={truncateText(text, MAX_EDITABLE_UNITS)}
        maxLength={MAX_INPUT_UNITS}
        readOnly={isTruncated}
        hint={
          isTruncated ? "Only the start of this long text is shown." : undefined
        }
        error={error}
        style={styles.field}
        onChangeText={changeText}
      />
      <View style={styles.buttons}>
        <AppButton
          label="Preview"
          icon="eye-outline"
          style={styles.button}
          onPress={openPreview}
        />
        {text !== "" && (
          <AppButton
            mode="outlined"
            icon="close"
            label="Clear"
            style={styles.button}
            onPress={() => changeText("")}
          />
        )}
        {text === "" && hasFullAccess && (
          <AppButton
            mode="outlined"
            icon="content-paste"
            label="Paste"
            style={styles.button}
            onPress={pasteText}
          />
        )}
      </View>
    </Card>
  );
};
