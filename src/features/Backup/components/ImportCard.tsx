import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { Card } from "@/common/components/Card";
import { TextField } from "@/common/components/TextField";
import { formatNumber } from "@/common/format";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useUnsavedChangesGuard } from "@/common/hooks/useUnsavedChangesGuard";
import { truncateText } from "@/common/textPreview";

import type { BackupImport } from "../hooks/useBackupImport";
import { MAX_IMPORT_BYTES } from "../services/backupFormat";
import { useBackupStyles } from "../styles/useBackupStyles";
import { CardTitle } from "./CardTitle";

/** A text field lays out its whole value, which stalls on a large backup. */
const MAX_EDITABLE_UNITS = 5_000;
const MAX_FIELD_UNITS = 500_000;

const LIMIT_MESSAGE = `This field takes ${formatNumber(MAX_FIELD_UNITS)} characters. The Paste button, which needs Full Access, takes up to ${MAX_IMPORT_BYTES / 1e6} MB.`;

export type ImportCardTexts = { instruction: string; fieldLabel: string };

type ImportCardProps = ImportCardTexts & { backupImport: BackupImport };

export const ImportCard = ({
  backupImport,
  instruction,
  fieldLabel,
}: ImportCardProps): ReactElement => {
  const styles = useBackupStyles();
  const { hasFullAccess } = useKeyboardStatus();
  const { text, error, changeText, pasteText, openPreview } = backupImport;
  const isTruncated = text.length > MAX_EDITABLE_UNITS;
  useUnsavedChangesGuard(text.trim() !== "");
  return (
    <Card>
      <CardTitle
        icon="tray-arrow-down"
        title="Import"
        description={`${instruction} You see what would change before anything is saved.`}
      />
      <TextField
        multiline
        label={fieldLabel}
        value={truncateText(text, MAX_EDITABLE_UNITS)}
        maxUnits={MAX_FIELD_UNITS}
        limitMessage={LIMIT_MESSAGE}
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
