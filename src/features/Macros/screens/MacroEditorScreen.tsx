import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RecordNotice } from "@/common/components/RecordNotice";
import { Screen } from "@/common/components/Screen";
import { useRecordSnapshot } from "@/common/hooks/useRecordSnapshot";
import { isContentKnown } from "@/common/storedRecords";

import { MacroForm } from "../components/MacroForm";

/** Without `macroId`, the editor adds a macro. */
type MacroEditorScreenProps = StaticScreenProps<{ macroId?: string }>;

export const MacroEditorScreen = ({
  route,
}: MacroEditorScreenProps): ReactElement => {
  const { items, record, status } = useRecordSnapshot("macros");
  return isContentKnown(record) ? (
    <MacroForm macro={items.find(({ id }) => id === route.params.macroId)} />
  ) : (
    <Screen>
      <RecordNotice status={status} subject="macros" />
    </Screen>
  );
};
