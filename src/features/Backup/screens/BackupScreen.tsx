import type { ReactElement } from "react";

import { ExportCard } from "../components/ExportCard";
import { ImportFlow } from "../components/ImportFlow";

export const BackupScreen = (): ReactElement => (
  <ImportFlow instruction="Paste a backup." fieldLabel="Backup text">
    <ExportCard />
  </ImportFlow>
);
