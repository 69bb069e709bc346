import type { ReactElement } from "react";

import { Screen } from "@/common/components/Screen";

import { ExportCard } from "../components/ExportCard";
import { ImportCard } from "../components/ImportCard";
import { ImportPreview } from "../components/ImportPreview";
import { useBackupImport } from "../hooks/useBackupImport";

export const BackupScreen = (): ReactElement => {
  const backupImport = useBackupImport();
  const { preview, confirmImport, closePreview } = backupImport;
  if (preview !== null) {
    return (
      <ImportPreview
        {...preview}
        onImport={confirmImport}
        onClose={closePreview}
      />
    );
  }
  return (
    <Screen>
      <ExportCard />
      <ImportCard backupImport={backupImport} />
    </Screen>
  );
};
