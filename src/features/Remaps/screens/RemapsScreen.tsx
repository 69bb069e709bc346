import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { LanguagePicker } from "@/common/components/LanguagePicker";
import { ListScreen } from "@/common/components/ListScreen";
import { RecordNotice } from "@/common/components/RecordNotice";
import { SyncNotice } from "@/common/components/SyncNotice";
import { useLanguageSelection } from "@/common/hooks/useLanguageSelection";
import { isContentKnown, isIntact } from "@/common/storedRecords";
import { useRecord } from "@/context/RecordsContext";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import { LAYOUTS } from "@/schema/settings";

import { RemapDiagram } from "../components/RemapDiagram";
import { RemapRow } from "../components/RemapRow";
import { useVisibleKeys } from "../hooks/useVisibleKeys";
import { findLanguageWithKey } from "../services/keyDescriptions";
import { isSameKey, type KeyAddress } from "../services/remapRecords";
import { useRemapStyles } from "../styles/useRemapStyles";

export const RemapsScreen = (): ReactElement => {
  const styles = useRemapStyles();
  const navigation = useNavigation();
  const selection = useLanguageSelection();
  const { enabledLanguages, selectedLanguage, settings } = selection;
  const { record, status, items: remaps } = useRecord("remaps");
  const visibleKeys = useVisibleKeys(settings);
  const listedLayouts = [...new Set([settings.layout, ...LAYOUTS])];
  const listedRemaps = listedLayouts.flatMap((layout) =>
    remaps
      .filter((remap) => remap.layout === layout)
      .sort((first, second) => (first.keyId < second.keyId ? -1 : 1)),
  );

  const openEditor = ({ layout, keyId }: KeyAddress): void => {
    const { id: languageId } =
      findLanguageWithKey([selectedLanguage, ...enabledLanguages], keyId) ??
      selectedLanguage;
    navigation.navigate("RemapEditor", { layout, keyId, languageId });
  };

  const isKeyVisible = (address: KeyAddress): boolean =>
    visibleKeys.some((key) => isSameKey(key, address)) ||
    findLanguageWithKey(enabledLanguages, address.keyId) !== undefined;

  return (
    <ListScreen
      items={listedRemaps}
      renderItem={(remap) => (
        <RemapRow
          remap={remap}
          isKeyVisible={isKeyVisible(remap)}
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
                {enabledLanguages.length > 1 &&
                  " A remap applies in every language that has the key."}
              </AppText>
              <LanguagePicker selection={selection} />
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
