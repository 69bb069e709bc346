import { useNavigation } from "@react-navigation/native";
import {
  type ReactElement,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { type FlatList, View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { ListScreen } from "@/common/components/ListScreen";
import { RecordNotice } from "@/common/components/RecordNotice";
import { SearchField } from "@/common/components/SearchField";
import { SyncNotice } from "@/common/components/SyncNotice";
import { isContentKnown, isIntact } from "@/common/storedRecords";
import { useRecord } from "@/context/RecordsContext";
import { LIMITS } from "@/schema/limits";
import type { Macro } from "@/schema/records";

import { AddMacroButton } from "../components/AddMacroButton";
import { MacroRow } from "../components/MacroRow";
import { RawNotice } from "../components/RawNotice";
import { buildSearchIndex, searchMacros } from "../services/macroSearch";
import { useMacrosStyles } from "../styles/useMacrosStyles";

const MIN_SEARCHABLE_COUNT = 8;

export const MacrosScreen = (): ReactElement => {
  const styles = useMacrosStyles();
  const navigation = useNavigation();
  const { items, record, status } = useRecord("macros");
  const listRef = useRef<FlatList<Macro>>(null);
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(items) : null),
    [isSearching, items],
  );
  const visibleMacros = searchIndex ? searchMacros(searchIndex, query) : items;
  const canAdd = isContentKnown(record);

  useLayoutEffect(() => {
    const openEditor = (): void => {
      // A new macro goes to the top, where it must be visible on return.
      setQuery("");
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      navigation.navigate("MacroEditor", {});
    };
    navigation.setOptions({
      headerRight: () => canAdd && <AddMacroButton onAdd={openEditor} />,
    });
  }, [canAdd, navigation]);

  const renderFooter = (): ReactElement | null => {
    if (visibleMacros.length > 0) {
      return (
        <AppText variant="secondary" style={styles.count}>
          {isSearching
            ? `${visibleMacros.length} found`
            : `${items.length} of ${LIMITS.macroCount}`}
        </AppText>
      );
    }
    if (isSearching) {
      return (
        <EmptyState
          icon="magnify"
          message="No macros match. Try another search."
        />
      );
    }
    return isIntact(status) ? (
      <EmptyState
        icon="lightning-bolt-outline"
        message="No macros yet. Add a trigger and its expansion."
      />
    ) : null;
  };

  return (
    <ListScreen
      ref={listRef}
      items={visibleMacros}
      renderItem={(macro) => <MacroRow macro={macro} />}
      header={
        <>
          <SyncNotice subject="macros" />
          <RawNotice />
          <RecordNotice status={status} subject="macros" />
          {(items.length >= MIN_SEARCHABLE_COUNT || query !== "") && (
            <SearchField
              label="Search macros"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
      footer={
        <View style={styles.footer}>
          {renderFooter()}
          {canAdd && !isSearching && (
            <AppButton
              mode="outlined"
              icon="tray-arrow-down"
              label="Import snippets"
              style={styles.importButton}
              onPress={() => navigation.navigate("ImportSnippets")}
            />
          )}
        </View>
      }
    />
  );
};
