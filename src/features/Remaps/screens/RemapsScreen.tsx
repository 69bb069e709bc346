import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { ListScreen } from "@/common/components/ListScreen";
import { RecordNotice } from "@/common/components/RecordNotice";
import { SyncNotice } from "@/common/components/SyncNotice";
import { isContentKnown, isIntact } from "@/common/storedRecords";
import { useRecord } from "@/context/RecordsContext";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import { LAYOUTS } from "@/schema/settings";

import { RemapDiagram } from "../components/RemapDiagram";
import { RemapRow } from "../components/RemapRow";
import { useVisibleKeys } from "../hooks/useVisibleKeys";
import { isSameKey, type KeyAddress } from "../services/remapRecords";
import { useRemapStyles } from "../styles/useRemapStyles";

export const RemapsScreen = (): ReactElement => {
  const styles = useRemapStyles();
  const navigation = useNavigation();
  const { settings } = useRecord("settings");
  const { record, status, items: remaps } = useRecord("remaps");
  const visibleKeys = useVisibleKeys(settings);
  const listedLayouts = [...new Set([settings.layout, ...LAYOUTS])];
  const listedRemaps = listedLayouts.flatMap((layout) =>
    remaps
      .filter((remap) => remap.layout === layout)
      .sort((first, second) => (first.keyId < second.keyId ? -1 : 1)),
  );

  const openEditor = ({ layout, keyId }: KeyAddress): void =>
    navigation.navigate("RemapEditor", { layout, keyId });

  return (
    <ListScreen
      items={listedRemaps}
      renderItem={(remap) => (
        <RemapRow
          remap={remap}
          isKeyVisible={visibleKeys.some((key) => isSameKey(key, remap))}
          onPress={() => openEditor(remap)}
        />
      )}
      getHeading={({ layout }) => `${LAYOUT_NAMES[layout]} layout`}
      header={
        <>
          <RecordNotice status={status} subject="remaps" />
          {isContentKnown(record) && (
            <>
              <SyncNotice subject="remaps" />
              <AppText variant="secondary" style={styles.caption}>
                Tap a key to change what it types on the{" "}
                {LAYOUT_NAMES[settings.layout]} layout.
              </AppText>
              <RemapDiagram
                settings={settings}
                remaps={remaps}
                onKeyPress={openEditor}
              />
            </>
          )}
        </>
      }
      footer={
        remaps.length === 0 && isIntact(status) ? (
          <EmptyState icon="swap-horizontal" message="No keys remapped." />
        ) : null
      }
    />
  );
};
