import { type ReactElement, useState } from "react";

import { RecordNotice } from "@/common/components/RecordNotice";
import { Screen } from "@/common/components/Screen";
import type { ScreenProps } from "@/common/routes";
import { isContentKnown } from "@/common/storedRecords";
import { useServices } from "@/context/ServicesContext";
import { loadMacros } from "@/records/recovery";

import { MacroForm } from "../components/MacroForm";

export const MacroEditorScreen = ({
  route,
}: ScreenProps<"MacroEditor">): ReactElement => {
  const { store } = useServices();
  const { macroId } = route.params;
  // Read once: a failed reload must not unmount the form and lose its draft.
  const [list, setList] = useState(() => loadMacros(store));

  if (macroId !== undefined && !isContentKnown(list.record)) {
    return (
      <Screen>
        <RecordNotice
          status={list.status}
          subject="macros"
          onRetry={() => setList(loadMacros(store))}
        />
      </Screen>
    );
  }
  return <MacroForm macro={list.items.find(({ id }) => id === macroId)} />;
};
