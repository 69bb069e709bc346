import { type ReactElement, useState } from "react";

import { RecordNotice } from "@/common/components/RecordNotice";
import { Screen } from "@/common/components/Screen";
import type { ScreenProps } from "@/common/routes";
import { isContentKnown } from "@/common/storedRecords";
import { useServices } from "@/context/ServicesContext";
import { loadRemaps } from "@/records/recovery";

import { RemapForm } from "../components/RemapForm";
import { findRemap } from "../services/remapRecords";

export const RemapEditorScreen = ({
  route,
}: ScreenProps<"RemapEditor">): ReactElement => {
  const { store, graphemes } = useServices();
  // Not reloaded on focus: a failed read would unmount the form and its draft.
  const [{ record, status, items }, setRemaps] = useState(() =>
    loadRemaps(store, graphemes),
  );

  if (isContentKnown(record)) {
    const outputs = findRemap(items, route.params) ?? {
      primary: route.params.keyId,
      longPress: [],
    };
    return <RemapForm address={route.params} savedOutputs={outputs} />;
  }
  return (
    <Screen>
      <RecordNotice
        status={status}
        subject="remaps"
        onRetry={() => setRemaps(loadRemaps(store, graphemes))}
      />
    </Screen>
  );
};
