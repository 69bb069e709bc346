import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { Card } from "@/common/components/Card";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import { SearchField } from "@/common/components/SearchField";
import { SyncNotice } from "@/common/components/SyncNotice";
import { useEnabledLanguages } from "@/common/hooks/useEnabledLanguages";

import { CatalogRow } from "../components/CatalogRow";
import { useUpdateLanguages } from "../hooks/useUpdateLanguages";
import { insertLanguageId } from "../services/languageList";
import { searchLanguages } from "../services/languageSearch";

export const AddLanguageScreen = (): ReactElement => {
  const navigation = useNavigation();
  const enabledIds = useEnabledLanguages().map(({ id }) => id);
  const updateLanguages = useUpdateLanguages();
  const [query, setQuery] = useState("");
  const languages = searchLanguages(query);

  const addLanguage = (addedId: string): void => {
    if (!updateLanguages((ids) => insertLanguageId(ids, addedId, ids.length)))
      return;
    Keyboard.dismiss();
    navigation.dispatch(StackActions.popTo("Languages", { addedId }));
  };

  return (
    <Screen>
      <SearchField
        label="Search languages"
        value={query}
        onChangeText={setQuery}
      />
      {/* During a search, the results need the room above the keyboard. */}
      {query === "" && <SyncNotice subject="languages" />}
      {languages.length === 0 ? (
        <EmptyState
          icon="translate-off"
          message="No language matches. Try its English name or its own."
        />
      ) : (
        <Card hasPadding={false}>
          {languages.map((language) => (
            <CatalogRow
              key={language.tag}
              language={language}
              isAdded={enabledIds.includes(language.tag)}
              onAdd={() => addLanguage(language.tag)}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
};
