import type { ReactElement, ReactNode } from "react";

import { Screen } from "@/common/components/Screen";

import { useBackupImport } from "../hooks/useBackupImport";
import { ImportCard, type ImportCardTexts } from "./ImportCard";
import { ImportPreview } from "./ImportPreview";

type ImportFlowProps = ImportCardTexts & {
  /** Shown above the import card. */
  children: ReactNode;
  onImported?: () => void;
};

/** A screen with the import card, which the preview replaces while it is open. */
export const ImportFlow = ({
  children,
  onImported,
  ...texts
}: ImportFlowProps): ReactElement => {
  const backupImport = useBackupImport(onImported);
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
      {children}
      <ImportCard backupImport={backupImport} {...texts} />
    </Screen>
  );
};
