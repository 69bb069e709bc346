import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { type ReactElement, useLayoutEffect, useState } from "react";

import { HeaderAddButton } from "@/common/components/HeaderAddButton";
import { useEnabledLanguages } from "@/common/hooks/useEnabledLanguages";
import { PreviewScreen } from "@/common/keyboard/PreviewScreen";
import { isContentKnown } from "@/common/storedRecords";
import { useRecord } from "@/context/RecordsContext";

import { LanguageCard } from "../components/LanguageCard";
import { LanguagesFooter } from "../components/LanguagesFooter";

type LanguagesScreenProps = StaticScreenProps<{ addedId: string } | undefined>;

export const LanguagesScreen = ({
  route: { params },
}: LanguagesScreenProps): ReactElement => {
  const navigation = useNavigation();
  const canAdd = isContentKnown(useRecord("settings"));
  const languages = useEnabledLanguages();
  const [selectedId, setSelectedId] = useState(languages[0].id);
  const [previousParams, setPreviousParams] = useState(params);
  if (params !== previousParams) {
    setPreviousParams(params);
    if (params) setSelectedId(params.addedId);
  }
  const selected =
    languages.find(({ id }) => id === selectedId) ?? languages[0];

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        canAdd && (
          <HeaderAddButton
            accessibilityLabel="Add language"
            onPress={() => navigation.navigate("AddLanguage")}
          />
        ),
    });
  }, [canAdd, navigation]);

  return (
    <PreviewScreen
      placeholder="Type to try it"
      languageId={selected.id}
      onLanguageChange={setSelectedId}
    >
      {languages.map((choice, index) => (
        <LanguageCard
          key={choice.id}
          choice={choice}
          index={index}
          languageCount={languages.length}
          isSelected={choice === selected}
          onSelect={setSelectedId}
        />
      ))}
      <LanguagesFooter />
    </PreviewScreen>
  );
};
