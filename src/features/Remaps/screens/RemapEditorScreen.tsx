import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RecordNotice } from "@/common/components/RecordNotice";
import { Screen } from "@/common/components/Screen";
import { useRecordSnapshot } from "@/common/hooks/useRecordSnapshot";
import { isContentKnown } from "@/common/storedRecords";

import { RemapForm } from "../components/RemapForm";
import { findRemap, type KeyAddress } from "../services/remapRecords";

export const RemapEditorScreen = ({
  route: {
    params: { languageId, ...address },
  },
}: StaticScreenProps<KeyAddress & { languageId: string }>): ReactElement => {
  const { items, record, status } = useRecordSnapshot("remaps");
  return isContentKnown(record) ? (
    <RemapForm
      address={address}
      languageId={languageId}
      remap={findRemap(items, address)}
    />
  ) : (
    <Screen>
      <RecordNotice status={status} subject="remaps" />
    </Screen>
  );
};
