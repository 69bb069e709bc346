import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIconButton } from "@/common/components/AppIconButton";
import { Card } from "@/common/components/Card";
import { ChipPicker } from "@/common/components/ChipPicker";
import { useGuardedPress } from "@/context/DoubleTapGuard";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { getCatalogLanguage } from "@/keyboard/config/languages/catalog";
import type { LanguageChoice } from "@/keyboard/engine/languages/languageIds";

import { useUpdateLanguages } from "../hooks/useUpdateLanguages";
import {
  insertLanguageId,
  removeLanguageId,
  replaceLanguageId,
} from "../services/languageList";
import { restoreLanguage } from "../services/languageRecords";
import { useLanguagesStyles } from "../styles/useLanguagesStyles";
import { LanguageNames } from "./LanguageNames";

type LanguageCardProps = {
  choice: LanguageChoice;
  index: number;
  languageCount: number;
  /** The selected language is in the preview, and offers its arrangements. */
  isSelected: boolean;
  onSelect: (id: string) => void;
};

export const LanguageCard = ({
  choice,
  index,
  languageCount,
  isSelected,
  onSelect,
}: LanguageCardProps): ReactElement => {
  const styles = useLanguagesStyles();
  const services = useServices();
  const { offerUndo } = useOverlays();
  const updateLanguages = useUpdateLanguages();
  const { id, name } = choice;
  const handlePress = useGuardedPress(() => onSelect(id));
  const language = getCatalogLanguage(choice.language.tag);
  const hasArrangements = language.arrangements.length > 1;
  const arrangementNames = Object.fromEntries(
    language.arrangements.map((arrangement) => [
      arrangement.languageId,
      arrangement.name,
    ]),
  );

  const moveToIndex = (newIndex: number): void => {
    updateLanguages((ids) => insertLanguageId(ids, id, newIndex));
  };

  const handleRemove = (): void => {
    if (!updateLanguages((ids) => removeLanguageId(ids, id))) return;
    offerUndo(`Removed ${name}.`, () => restoreLanguage(services, id, index));
  };

  const handleArrangementChange = (newId: string): void => {
    if (newId === id) return;
    if (updateLanguages((ids) => replaceLanguageId(ids, id, newId)))
      onSelect(newId);
  };

  return (
    <Card hasPadding={false} style={isSelected && styles.selectedCard}>
      <View style={styles.cardHeader}>
        <TouchableRipple
          role="button"
          aria-label={`Preview ${name}`}
          aria-selected={isSelected}
          style={styles.fill}
          onPress={handlePress}
        >
          <LanguageNames
            language={language}
            arrangementName={hasArrangements ? arrangementNames[id] : undefined}
          />
        </TouchableRipple>
        {languageCount > 1 && (
          <>
            <AppIconButton
              icon="arrow-up"
              accessibilityLabel={`Move ${name} up`}
              disabled={index === 0}
              onPress={() => moveToIndex(index - 1)}
            />
            <AppIconButton
              icon="arrow-down"
              accessibilityLabel={`Move ${name} down`}
              disabled={index === languageCount - 1}
              onPress={() => moveToIndex(index + 1)}
            />
            <AppIconButton
              icon="trash-can-outline"
              accessibilityLabel={`Remove ${name}`}
              onPress={handleRemove}
            />
          </>
        )}
      </View>
      {isSelected && hasArrangements && (
        <View style={styles.arrangements}>
          <ChipPicker
            label="Arrangement"
            options={Object.keys(arrangementNames)}
            value={id}
            formatOption={(languageId) => arrangementNames[languageId]}
            onValueChange={handleArrangementChange}
          />
        </View>
      )}
    </Card>
  );
};
